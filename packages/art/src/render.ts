import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { ICON_FOLDER, IMAGE_SIZES_PX, imagePath } from './files.ts';
import { ICONS } from './icon.ts';

const HERO_BUDGET_BYTES = 110_000;
const HERO_QUALITIES = [82, 76, 70, 62, 54];

// The pictures are 400 units wide, and SVG units are read at 72 to the inch.
const rasterise = (svg: string, sizePx: number): Sharp =>
  sharp(Buffer.from(svg), { density: (72 * sizePx) / 400 }).resize(sizePx, sizePx);

const webp = (image: Sharp, quality: number): Promise<Buffer> =>
  image.removeAlpha().webp({ quality, smartSubsample: true }).toBuffer();

/** Writes a dish's card and hero, the hero at the best quality that fits its budget. */
export async function writeDish(dishId: string, svg: string): Promise<void> {
  const master = await rasterise(svg, IMAGE_SIZES_PX.hero).png({ compressionLevel: 0 }).toBuffer();
  await writeFile(imagePath(dishId, 'card'), await webp(sharp(master).resize(IMAGE_SIZES_PX.card), 80));
  for (const quality of HERO_QUALITIES) {
    const hero = await webp(sharp(master), quality);
    if (hero.length <= HERO_BUDGET_BYTES || quality === HERO_QUALITIES.at(-1)) {
      return writeFile(imagePath(dishId, 'hero'), hero);
    }
  }
}

export async function writeIcons(): Promise<void> {
  await mkdir(ICON_FOLDER, { recursive: true });
  for (const { file, sizePx, svg } of ICONS) {
    await rasterise(svg, sizePx).png({ palette: true, dither: 0 }).toFile(join(ICON_FOLDER, file));
  }
}

const THUMBNAIL_PX = 72;

/** Writes the pictures side by side, each with a thumbnail in its corner. */
export async function writeContactSheet(path: string, svgs: readonly string[]): Promise<void> {
  const cellPx = IMAGE_SIZES_PX.card;
  const columns = Math.ceil(Math.sqrt(svgs.length));
  const tiles = [];
  for (const [index, svg] of svgs.entries()) {
    const corner = { left: (index % columns) * cellPx, top: Math.floor(index / columns) * cellPx };
    const input = await rasterise(svg, cellPx).png().toBuffer();
    tiles.push(
      { input, ...corner },
      { input: await sharp(input).resize(THUMBNAIL_PX).toBuffer(), ...corner },
    );
  }
  const size = { width: columns * cellPx, height: Math.ceil(svgs.length / columns) * cellPx };
  await sharp({ create: { ...size, channels: 3, background: '#FAF5EA' } })
    .composite(tiles)
    .toFile(path);
}
