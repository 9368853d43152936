import type { Lang } from '../text/index.ts';

export const UNITS = ['g', 'ml', 'piece', 'tbsp', 'tsp', 'pinch'] as const;
export type Unit = (typeof UNITS)[number];

export interface Amount {
  quantity: number;
  unit: Unit;
  /** The Japanese counter for pieces, such as 片 or 枚. */
  counter?: string;
}

const QUARTERS = ['', '¼', '½', '¾'];

/** A number without the noise that summing doubles leaves. */
export const formatNumber = (quantity: number): string => String(Number(quantity.toFixed(3)));

function asFraction(quantity: number): string {
  const fraction = QUARTERS[(quantity % 1) * 4];
  return fraction ? `${Math.floor(quantity) || ''}${fraction}` : formatNumber(quantity);
}

/** An amount as a cookbook prints it: 150 g, ¾ tbsp, 4 pieces; 150g, 大さじ¾, 4個. */
export function formatAmount({ quantity, unit, counter = '個' }: Amount, lang: Lang): string {
  if (unit === 'g' || unit === 'ml') return `${formatNumber(quantity)}${lang === 'en' ? ' ' : ''}${unit}`;
  const count = asFraction(quantity);
  const several = quantity > 1;
  const forms = {
    tbsp: { en: `${count} tbsp`, ja: `大さじ${count}` },
    tsp: { en: `${count} tsp`, ja: `小さじ${count}` },
    piece: { en: `${count} ${several ? 'pieces' : 'piece'}`, ja: `${count}${counter}` },
    pinch: {
      en: `${count} ${several ? 'pinches' : 'pinch'}`,
      ja: `${quantity === 1 ? 'ひと' : count}つまみ`,
    },
  };
  return forms[unit][lang];
}
