import { cycle, seeded, times } from './random.ts';

export type Point = readonly [x: number, y: number];
/** Control points, which are joined by a smooth curve when drawn. */
export type Shape = readonly Point[];
/** Where a part lies on the 400-unit square. */
export type Spot = readonly [x: number, y: number, degrees?: number, scale?: number];

export const CENTRE: Point = [200, 200];
export const ORIGIN: Point = [0, 0];

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;
export const distance = (a: Spot, b: Spot): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const polar = ([x, y]: Spot, radius: number, degrees: number, squash = 1): Point => [
  x + radius * Math.cos(radians(degrees)),
  y + radius * Math.sin(radians(degrees)) * squash,
];

export const between = (a: Point, b: Point, share: number): Point => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** Reads "x,y,degrees,scale" groups parted by spaces. The last two numbers are optional. */
export const spots = (text: string): Spot[] =>
  text
    .trim()
    .split(/\s+/)
    .map((group) => {
      const [x = NaN, y = NaN, degrees = 0, scale = 1] = group.split(',').map(Number);
      return [x, y, degrees, scale];
    });

/** Reads "x,y" pairs parted by spaces. Repeating a point makes a sharp corner. */
export const points = (text: string): Shape => spots(text).map(([x, y]) => [x, y]);

export function locate([x, y]: Point, [left, top, degrees = 0, scale = 1]: Spot): Point {
  const [cos, sin] = polar(ORIGIN, scale, degrees);
  return [left + x * cos - y * sin, top + x * sin + y * cos];
}

export const place = (shape: Shape, spot: Spot): Shape => shape.map((point) => locate(point, spot));

export const stretch = (shape: Shape, across: number, down = across): Shape =>
  shape.map(([x, y]) => [x * across, y * down]);

export const arc = (centre: Spot, radius: number, from: number, to: number, squash = 1): Shape =>
  times(17, (step) => polar(centre, radius, from + ((to - from) * step) / 16, squash));

/** An ellipse whose radius wanders by the share `wobble`. */
export function blob(spot: Spot, width: number, height = width, wobble = 0.08, corners = 12): Shape {
  const random = seeded(spot, width);
  const outline = times(corners, (corner) =>
    polar(ORIGIN, width * random(1 - wobble, 1 + wobble), (corner * 360) / corners, height / width),
  );
  return place(outline, spot);
}

export const oval = (spot: Spot, width: number, height = width): Shape => blob(spot, width, height, 0, 28);

/** Keeps a polygon's sides straight under smoothing, and rounds only its corners. */
export const bevel = (polygon: Shape, radius: number): Shape =>
  polygon.flatMap((corner, index) => {
    const towards = (other: Point): Point =>
      between(corner, other, Math.min(0.45, (radius * 2) / distance(corner, other)));
    return [towards(cycle(polygon, index - 1)), corner, towards(cycle(polygon, index + 1))];
  });

/** A rounded rectangle, measured from its middle to its sides. */
export const box = (spot: Spot, width: number, height: number, radius = 3): Shape =>
  place(bevel(stretch(points('-1,-1 1,-1 1,1 -1,1'), width, height), radius), spot);

export function jitter(shape: Shape, amount: number, key: unknown = shape): Shape {
  const random = seeded(key);
  return shape.map(([x, y]) => [x + random(-amount, amount), y + random(-amount, amount)]);
}

/** Points along the smooth closed curve of a shape, about `step` apart. */
export function trace(shape: Shape, step: number): Shape {
  return shape.flatMap((control, index) => {
    const from = between(cycle(shape, index - 1), control, 0.5);
    const to = between(control, cycle(shape, index + 1), 0.5);
    const count = Math.ceil(distance(from, to) / step);
    return times(count, (at) =>
      between(between(from, control, at / count), between(control, to, at / count), at / count),
    );
  });
}

export const roughen = (shape: Shape, amount: number, step = 7): Shape => jitter(trace(shape, step), amount);

/** The outline round a spine, whose half-width is a function of the share travelled. */
export function sleeve(spine: Shape, halfWidth: (share: number) => number): Shape {
  const last = spine.length - 1;
  const side = (sign: number): Shape =>
    spine.map((point, index) => {
      const [ax, ay] = cycle(spine, Math.max(0, index - 1));
      const [bx, by] = cycle(spine, Math.min(last, index + 1));
      const reach = (sign * halfWidth(index / last)) / (Math.hypot(bx - ax, by - ay) || 1);
      return [point[0] - (by - ay) * reach, point[1] + (bx - ax) * reach];
    });
  return [...side(1), ...side(-1).toReversed()];
}

/** A sleeve that comes to a point at both ends. */
export const spindle = (spine: Shape, halfWidth: number): Shape =>
  sleeve(spine, (share) => halfWidth * Math.abs(Math.sin(share * Math.PI)) ** 0.7);

/** A spine from -halfLength to halfLength, whose middle rises by `bend`. */
export const bow = (halfLength: number, bend: number): Shape =>
  times(9, (step) => [halfLength * (step / 4 - 1), bend * ((step / 4 - 1) ** 2 - 0.5)]);

/** Twice the area over the perimeter: the radius of a disc, or the width of a strip. */
export function girth(shape: Shape): number {
  let doubleArea = 0;
  let perimeter = 0;
  shape.forEach((point, index) => {
    const next = cycle(shape, index + 1);
    doubleArea += point[0] * next[1] - next[0] * point[1];
    perimeter += distance(point, next);
  });
  return Math.abs(doubleArea) / perimeter;
}
