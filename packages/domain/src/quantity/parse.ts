const FRACTION = /^(?:(\d+)[ と]+)?(\d+) ?[/⁄] ?(\d+)$/;
const THOUSANDS = /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

/** A non-negative number as people type it (0.5, 0,5, 1/2, 1½, 1,000, ２００), or undefined. */
export function parseQuantity(typed: string): number | undefined {
  const text = typed
    // Without the space, normalising would turn 1½ into 11/2.
    .replace(/[¼-¾⅐-⅞]/, ' $&')
    .normalize('NFKC')
    .replace('。', '.')
    .replace('、', ',')
    .trim();
  const fraction = FRACTION.exec(text);
  let value = NaN;
  if (fraction) value = Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  else if (THOUSANDS.test(text)) value = Number(text.replaceAll(',', ''));
  else if (DECIMAL.test(text)) value = Number(text.replace(',', '.'));
  return Number.isFinite(value) ? value : undefined;
}
