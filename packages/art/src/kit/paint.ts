import { GLINT, mix, SHADOW, type Tones } from './colour.ts';
import { blob, girth, place, type Shape, spindle, type Spot, trace } from './geometry.ts';
import { type Area, scatter } from './layout.ts';
import { cycle, seeded, times } from './random.ts';
import { type Art, at, border, clip, closedPath, fill, filter, lit, type Outline, soft } from './svg.ts';

export interface Finish {
  /** Markings, clipped to the shape and shaded with it. */
  readonly detail?: Art;
  /** 0 is flat, 1 is plump. */
  readonly plump?: number;
  /** Strength of the wet highlight, from 0 to 1. */
  readonly gloss?: number;
  /** Strength of the contact shadow, from 0 to 1. */
  readonly shadow?: number;
  /** Height of the side that shows beneath the top face. */
  readonly thickness?: number;
  readonly side?: string;
}

// Below this girth a hard edge reads as well as a blurred one, and costs far less.
const BLUR_FROM_GIRTH = 17;

/** A tapering highlight just inside the edge that faces the light. */
function glint(shape: Shape, size: number, strength: number): Art {
  const edge = trace(shape, Math.max(1, size / 6));
  const depths = edge.map(([x, y]) => x * 0.6 + y * 0.8);
  const nearest = depths.indexOf(Math.min(...depths));
  const reach = Math.max(2, Math.round(edge.length * 0.075));
  const run = times(reach * 2 + 1, (step) => cycle(edge, nearest - reach + step));
  const inset = Math.min(9, size * 0.42);
  return fill(spindle(place(run, [inset * 0.6, inset * 0.8]), Math.min(1.7, size * 0.12)), GLINT, strength);
}

/** The crescent of shade along the edge that faces away from the light. */
function shade(shape: Shape, depth: number, colour: string, opacity: number): Art {
  const beyond = closedPath(place(shape, [depth * 0.5, depth * 0.6]));
  const litPart = closedPath(place(shape, [-depth * 0.6, -depth * 0.8]).toReversed());
  return fill(beyond + litPart, colour, opacity);
}

/** Gives a shape volume under the one light, which stands at the upper left. */
export function solid(shape: Shape, [edge, body, light]: Tones, finish: Finish = {}): Art {
  const { detail = '', plump = 0.6, gloss = 0, shadow = 0.34, thickness = 0, side = edge } = finish;
  const size = girth(shape);
  const blurred = (radius: number, art: Art): Art => (size > BLUR_FROM_GIRTH ? soft(radius, art) : art);
  const drop = Math.min(5, 0.8 + size * 0.16);
  const depth = Math.min(13, size * 0.42) * plump;
  const layers = Math.ceil(thickness / 1.5);
  const lowered = (share: number): Shape => place(shape, [0, thickness * share]);
  return [
    shadow > 0 ? blurred(2, fill(place(lowered(1), [drop * 0.7, drop]), SHADOW, shadow)) : '',
    times(layers, (layer) =>
      fill(lowered(1 - layer / layers), mix(side, SHADOW, 0.22 * (1 - layer / layers) ** 2)),
    ),
    lit(shape, [light, body, mix(body, edge, 0.45)]),
    clip(
      shape,
      detail,
      plump > 0 ? blurred(depth * 0.35, shade(shape, depth, edge, 0.55)) : '',
      gloss > 0 ? glint(shape, size, gloss) : '',
    ),
    border(shape, edge, Math.min(1.1, 0.4 + size * 0.05), 0.8),
  ];
}

/** A solid whose shape and markings are given round its own origin. The light does not turn with it. */
export const piece = (spot: Spot, shape: Shape, tones: Tones, finish: Finish = {}): Art =>
  solid(place(shape, spot), tones, { ...finish, detail: finish.detail ? at(spot, finish.detail) : '' });

/** Irregular specks, the largest of radius `size`: pepper, crumbs, cocoa, salt. */
export function dust(area: Area, count: number, colour: string, size: number, opacity = 1): Art {
  const random = seeded(area, count, colour);
  const specks = scatter(area, count).map((spot) => {
    const radius = size * random(0.35, 1);
    return closedPath(blob(spot, radius, radius * random(0.55, 1), 0.35, 5));
  });
  return fill(specks.join(''), colour, opacity);
}

export interface Mottling {
  /** Rough width of a patch. */
  readonly size: number;
  /** Rough share of the surface that is covered. */
  readonly cover?: number;
  readonly opacity?: number;
  /** How much longer than wide the patches are, for fibres and wood grain. */
  readonly streak?: number;
  readonly crisp?: boolean;
}

/** Natural patches of colour: searing, gratin, crumb, flour. Costly, so kept for large surfaces. */
export function mottle(outline: Outline, colour: string, mottling: Mottling): Art {
  const { size, cover = 0.4, opacity = 1, streak = 1, crisp = false } = mottling;
  const slope = crisp ? 16 : 5;
  const offset = (0.5 - slope * (0.68 - cover * 0.36)).toFixed(2);
  const frequency = `${(0.5 / size / streak).toFixed(4)} ${(0.5 / size).toFixed(4)}`;
  const seed = Math.floor(seeded(outline, colour)(1, 999));
  const primitives = [
    `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3" seed="${seed}"/>`,
    `<feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 ${slope} 0 0 0 ${offset}"/>`,
    '<feComposite in="SourceGraphic" operator="in"/>',
  ];
  return filter(primitives.join(''), 0, fill(outline, colour, opacity));
}

/** The soft shadow that a vessel or a mound of food casts. */
export const castShadow = (shape: Shape, drop = 10, opacity = 0.4): Art =>
  soft(drop * 0.55, fill(place(shape, [drop * 0.7, drop]), SHADOW, opacity));
