import { createHash } from 'node:crypto';
import { between, type Point, type Shape, type Spot } from './geometry.ts';
import { cycle } from './random.ts';

/** SVG markup, nested freely and painted in order. */
export type Art = string | readonly Art[];

const markup = (art: Art): string => (typeof art === 'string' ? art : art.map(markup).join(''));

const round = (value: number): number => Math.round(value * 100) / 100;
const pair = ([x, y]: Point): string => `${round(x)} ${round(y)}`;

export function closedPath(shape: Shape): string {
  const middle = (index: number): string => pair(between(cycle(shape, index), cycle(shape, index + 1), 0.5));
  return `M${middle(-1)}${shape.map((control, index) => `Q${pair(control)} ${middle(index)}`).join('')}Z`;
}

function openPath(shape: Shape): string {
  const curves = shape
    .slice(1, -1)
    .map((control, index) => `Q${pair(control)} ${pair(between(control, cycle(shape, index + 2), 0.5))}`);
  return `M${pair(cycle(shape, 0))}${curves.join('')}L${pair(cycle(shape, -1))}`;
}

/** A smooth closed shape, or SVG path data. */
export type Outline = Shape | string;
const pathOf = (outline: Outline): string => (typeof outline === 'string' ? outline : closedPath(outline));

export const fill = (outline: Outline, colour: string, opacity = 1): string =>
  `<path d="${pathOf(outline)}" fill="${colour}" fill-opacity="${round(opacity)}"/>`;

export function line(spine: Outline, colour: string, width: number, opacity = 1): string {
  const path = typeof spine === 'string' ? spine : openPath(spine);
  const stroke = `stroke="${colour}" stroke-width="${round(width)}" stroke-opacity="${round(opacity)}"`;
  return `<path d="${path}" fill="none" ${stroke}/>`;
}

export const border = (outline: Outline, colour: string, width: number, opacity = 1): string =>
  line(pathOf(outline), colour, width, opacity);

export function dot([x, y]: Spot, radius: number, colour: string, opacity = 1): string {
  const paint = `fill="${colour}" fill-opacity="${round(opacity)}"`;
  return `<circle cx="${round(x)}" cy="${round(y)}" r="${round(radius)}" ${paint}/>`;
}

export const transform = (list: string, ...art: Art[]): string => `<g transform="${list}">${markup(art)}</g>`;

export const at = ([x, y, degrees = 0, scale = 1]: Spot, ...art: Art[]): string =>
  transform(`translate(${pair([x, y])}) rotate(${round(degrees)}) scale(${round(scale)})`, art);

/** Declares a gradient, clip or filter under an id made from its content, so no registry is needed. */
function define(tag: string, attributes: string, content: string, use: (url: string) => string): string {
  const id = `d${createHash('sha256').update(attributes).update(content).digest('hex').slice(0, 10)}`;
  return `<defs><${tag} id="${id}" ${attributes}>${content}</${tag}></defs>${use(`url(#${id})`)}`;
}

export const clip = (outline: Outline, ...art: Art[]): string =>
  define(
    'clipPath',
    '',
    `<path d="${pathOf(outline)}"/>`,
    (url) => `<g clip-path="${url}">${markup(art)}</g>`,
  );

export function filter(primitives: string, margin: number, art: Art): string {
  const size = 1 + 2 * margin;
  const region = `x="${-margin}" y="${-margin}" width="${size}" height="${size}"`;
  const attributes = `${region} color-interpolation-filters="sRGB"`;
  return define('filter', attributes, primitives, (url) => `<g filter="${url}">${markup(art)}</g>`);
}

/** Blurring dominates the render time, so blur a whole layer at once where possible. */
export const soft = (radius: number, ...art: Art[]): string =>
  filter(`<feGaussianBlur stdDeviation="${round(radius)}"/>`, 0.5, art);

const stop = (offset: number, colour: string, opacity = 1): string =>
  `<stop offset="${round(offset)}" stop-color="${colour}" stop-opacity="${round(opacity)}"/>`;

const evenStops = (colours: readonly string[]): string =>
  colours.map((colour, index) => stop(index / (colours.length - 1), colour)).join('');

/** Colours spreading from the lit side of a shape to its far edge. */
export const lit = (outline: Outline, colours: readonly string[]): string =>
  define('radialGradient', 'cx=".38" cy=".34" r=".75"', evenStops(colours), (url) => fill(outline, url));

export function ramp(outline: Outline, direction: 'across' | 'down', colours: readonly string[]): string {
  const axis = direction === 'across' ? 'x2="1" y2="0"' : 'x2="0" y2="1"';
  return define('linearGradient', axis, evenStops(colours), (url) => fill(outline, url));
}

/** A patch that fades to nothing at its edge: a cheap stand-in for a blur. */
export function glow(outline: Outline, colour: string, opacity = 1): string {
  const stops = stop(0, colour, opacity) + stop(0.5, colour, opacity * 0.7) + stop(1, colour, 0);
  return define('radialGradient', '', stops, (url) => fill(outline, url));
}

/** A whole picture on the 400-unit square, with each definition hoisted and stated once. */
export function picture(...art: Art[]): string {
  const definitions = new Set<string>();
  const body = markup(art).replace(/<defs>(.*?)<\/defs>/g, (_match, definition: string) => {
    definitions.add(definition);
    return '';
  });
  const root = 'xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400"';
  const strokes = 'stroke-linecap="round" stroke-linejoin="round"';
  return `<svg ${root} ${strokes}><defs>${[...definitions].join('')}</defs>${body}</svg>`;
}
