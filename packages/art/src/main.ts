import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { DISHES } from './dishes/index.ts';
import { writeContactSheet, writeDish, writeIcons } from './render.ts';

const ICON_ID = 'icon';
const USAGE = `Usage: npm run art -- [--sheet FILE.png] [ID...]

Redraws the named dishes ("${ICON_ID}" names the app icons), or everything when none is named.
With --sheet it writes only a contact sheet of the dishes to FILE.png.`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { sheet: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);

  const ids = positionals.length > 0 ? positionals : [...DISHES.keys(), ICON_ID];
  const unknown = ids.filter((id) => id !== ICON_ID && !DISHES.has(id));
  if (unknown.length > 0) throw new Error(`No drawing for: ${unknown.join(', ')}`);
  const dishes = ids.flatMap((id) => {
    const draw = DISHES.get(id);
    return draw ? [{ id, svg: draw() }] : [];
  });

  sharp.concurrency(1);
  if (values.sheet !== undefined) {
    if (dishes.length === 0) throw new Error('A contact sheet needs at least one dish');
    return writeContactSheet(
      values.sheet,
      dishes.map(({ svg }) => svg),
    );
  }
  for (const { id, svg } of dishes) {
    await writeDish(id, svg);
    console.log(id);
  }
  if (ids.includes(ICON_ID)) await writeIcons();
}

try {
  await main();
} catch (error) {
  console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
  process.exitCode = 1;
}
