import { distance, locate, ORIGIN, polar, type Spot } from './geometry.ts';
import { cycle, seeded, times } from './random.ts';
import type { Art } from './svg.ts';

/** An ellipse to strew things over. */
export type Area = readonly [x: number, y: number, width: number, height?: number, degrees?: number];
export type Part = (spot: Spot) => Art;

const GOLDEN_ANGLE = 137.508;

/** Up to `count` spots at least `gap` apart, each turned and sized a little differently. */
export function scatter(area: Area, count: number, gap = 0, scale = 1): Spot[] {
  const [x, y, width, height = width, degrees = 0] = area;
  const random = seeded(area, count, gap);
  const found: Spot[] = [];
  for (let tries = 0; found.length < count && tries < count * 60; tries++) {
    const offset = polar(ORIGIN, width * Math.sqrt(random()), random(0, 360), height / width);
    const spot: Spot = [...locate(offset, [x, y, degrees]), random(0, 360), scale * random(0.88, 1.12)];
    if (gap === 0 || found.every((other) => distance(other, spot) >= gap)) found.push(spot);
  }
  return found;
}

/** Spots that cover an area evenly, from the outside in, so that the middle lies on top. */
export function heap(area: Area, count: number, scale = 1): Spot[] {
  const [x, y, width, height = width, degrees = 0] = area;
  const random = seeded(area, count);
  const start = random(0, 360);
  return times(count, (index) => {
    const radius = width * Math.sqrt((count - index - 0.6) / count);
    const offset = polar(ORIGIN, radius, start + index * GOLDEN_ANGLE + random(-7, 7), height / width);
    return [...locate(offset, [x, y, degrees]), random(0, 360), scale * random(0.9, 1.1)];
  });
}

/** Spots round the edge of an area, each facing outwards. */
export function ring([x, y, width, height = width, start = 0]: Area, count: number, scale = 1): Spot[] {
  return times(count, (index) => {
    const degrees = start + (index * 360) / count;
    return [...polar([x, y], width, degrees, height / width), degrees, scale];
  });
}

/** Evenly spaced spots from one to another. */
export function row(from: Spot, to: Spot, count: number): Spot[] {
  return times(count, (index) => {
    const blend = (a: number, b: number): number => a + ((b - a) * index) / (count - 1);
    return [
      blend(from[0], to[0]),
      blend(from[1], to[1]),
      blend(from[2] ?? 0, to[2] ?? 0),
      blend(from[3] ?? 1, to[3] ?? 1),
    ];
  });
}

/** Deals the parts out over the spots in turn. */
export const deal = (places: readonly Spot[], ...parts: Part[]): Art =>
  places.map((spot, index) => cycle(parts, index)(spot));
