import { distance, type Point } from './geometry.ts';
import { type Art, transform } from './svg.ts';

/** How much the table is foreshortened when layered food is seen from a seat. */
const SQUASH = 0.68;

/** Turns something drawn from overhead to the seated view, with its centre at height `y`. */
export const tilted = (y: number, ...art: Art[]): Art =>
  transform(`translate(0 ${y}) scale(1 ${SQUASH}) translate(0 -200)`, art);

/** Draws on an upright face whose top edge runs between two points. `draw` gets that edge's length. */
export function wall(from: Point, to: Point, draw: (length: number) => Art): Art {
  const length = distance(from, to);
  const matrix = [(to[0] - from[0]) / length, (to[1] - from[1]) / length, 0, 1, ...from];
  return transform(`matrix(${matrix.map((value) => value.toFixed(3)).join(' ')})`, draw(length));
}
