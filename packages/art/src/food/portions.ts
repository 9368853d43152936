import {
  type Art,
  at,
  bevel,
  castShadow,
  closedPath,
  cycle,
  fill,
  jitter,
  line,
  mottle,
  place,
  type Point,
  polar,
  ramp,
  SHADOW,
  type Shape,
  soft,
  times,
  type Tones,
  wall,
} from '../kit/index.ts';

/** The corners of a cut portion's top face, in the seated view. */
export interface Corners {
  readonly left: Point;
  readonly front: Point;
  readonly right: Point;
  readonly back: Point;
}

/** A square-cut portion, whose two visible sides are drawn flat by `side` and then stood up. */
export function portion(corners: Corners, height: number, side: (length: number) => Art): Art {
  const { left, front, right, back } = corners;
  const shaded = (length: number): Art => [
    side(length),
    soft(2, fill(`M1 0H${length}V${height}H1Z`, '#5A2408', 0.2)),
  ];
  return [
    castShadow(place(bevel([left, front, right, back], 4), [0, height - 2]), 10, 0.55),
    wall(front, right, shaded),
    wall(left, front, side),
  ];
}

export const topOf = ({ left, front, right, back }: Corners): Shape => bevel([left, front, right, back], 4);

/** The gently uneven middle line of one layer across a side. */
export const stratum = (length: number, y: number, wave: number): Shape =>
  jitter(
    times(9, (step) => [2 + ((length - 4) * step) / 8, y]),
    wave,
  );

/** A soft layer that bulges out between its neighbours. */
export const bulge = (spine: Shape, [edge, body, light]: Tones, width: number): Art => [
  at([0, width * 0.16], line(spine, SHADOW, width, 0.3)),
  line(spine, edge, width),
  at([0, -width * 0.1], line(spine, body, width * 0.78)),
  at([0, -width * 0.22], line(spine.slice(1, -1), light, width * 0.22, 0.8)),
];

export interface Cake {
  readonly centre: Point;
  readonly radius: number;
  readonly height: number;
  /** The part of the circle that is present, clockwise in degrees. */
  readonly span: readonly [from: number, to: number];
  readonly crust: Tones;
  readonly cutFace: (length: number) => Art;
  readonly top: (outline: Shape) => Art;
}

/** A round cake or one wedge of it, in the seated view. */
export function cake({ centre, radius, height, span: [from, to], crust, cutFace, top }: Cake): Art {
  const steps = Math.ceil((to - from) / 4);
  const rim = jitter(
    times(steps + 1, (step) => polar(centre, radius, from + ((to - from) * step) / steps, 0.6)),
    0.7,
  );
  const [first, last] = [cycle(rim, 0), cycle(rim, -1)];
  const outline = [centre, centre, first, ...rim, last];
  const levels = times(height, (level) => place(outline, [0, height - level]));
  const side = levels.map(closedPath).join('');
  return [
    castShadow(cycle(levels, 0), 7, 0.5),
    ramp(side, 'across', [crust[2], crust[1], crust[0]]),
    mottle(side, crust[0], { size: 2.5, opacity: 0.55 }),
    first[0] < centre[0] ? wall(first, centre, cutFace) : '',
    last[0] > centre[0] ? wall(centre, last, cutFace) : '',
    top(outline),
  ];
}
