import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { IMAGE_SIZES_PX, imagePath } from '../files.ts';
import { DISHES } from './index.ts';

const RECIPES = join(import.meta.dirname, '../../../../catalogue/recipes');

function unclosedTags(svg: string): string[] {
  const open: string[] = [];
  for (const [tag, name = ''] of svg.matchAll(/<\/?(\w+)[^<>]*>/g)) {
    if (tag.endsWith('/>')) continue;
    if (tag.startsWith('</') && open.at(-1) === name) open.pop();
    else open.push(name);
  }
  return open;
}

it('has a drawing for every recipe', () => {
  const recipeIds = readdirSync(RECIPES)
    .filter((file) => file.endsWith('.yaml'))
    .map((file) => basename(file, '.yaml'));
  expect(recipeIds.filter((id) => !DISHES.has(id))).toEqual([]);
});

describe.each([...DISHES])('%s', (id, draw) => {
  it('draws the same well-formed SVG every time', { timeout: 30_000 }, () => {
    const svg = draw();
    expect(svg.match(/NaN|Infinity|undefined/)?.[0]).toBeUndefined();
    expect(unclosedTags(svg)).toEqual([]);

    const defined = new Set(Array.from(svg.matchAll(/ id="(\w+)"/g), ([, name]) => name));
    const used = Array.from(svg.matchAll(/url\(#(\w+)\)/g), ([, name]) => name);
    expect(used.filter((name) => !defined.has(name))).toEqual([]);

    // Compared as a boolean, since a diff of two whole pictures would be unreadable.
    expect(draw() === svg).toBe(true);
  });

  it.each(['card', 'hero'] as const)('has its %s image', async (kind) => {
    const side = IMAGE_SIZES_PX[kind];
    expect(await sharp(imagePath(id, kind)).metadata()).toMatchObject({
      format: 'webp',
      width: side,
      height: side,
    });
  });
});
