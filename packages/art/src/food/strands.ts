import { bed } from './sauces.ts';
import {
  type Art,
  at,
  CENTRE,
  deepen,
  dot,
  fill,
  glow,
  line,
  mix,
  ORIGIN,
  oval,
  type Point,
  polar,
  ring,
  seeded,
  SHADOW,
  type Shape,
  sleeve,
  spindle,
  type Spot,
  times,
  type Tones,
} from '../kit/index.ts';

export interface Strand {
  readonly tones: Tones;
  readonly width: number;
  /** How many strands travel side by side. */
  readonly abreast: number;
  /** Sauce that clings in streaks. */
  readonly coating?: string;
}

export const SPAGHETTI: Strand = { tones: ['#CC9630', '#F5D67E', '#FFF6D2'], width: 5, abreast: 3 };

interface Loop {
  readonly centre: Spot;
  readonly radius: number;
  readonly from: number;
  readonly sweep: number;
  /** How far the radius changes on the way round. */
  readonly drift?: number;
  readonly squash?: number;
}

/** Parallel strands that share one shadow, each with an edge, a body and a short glint. */
function bundle({ tones: [edge, body, light], width, abreast, coating }: Strand, loop: Loop): Art {
  const { centre, radius, from, sweep, drift = 0, squash = 1 } = loop;
  const random = seeded(loop);
  const phase = random(0, 6);
  const course = (lane: number, start: number, end: number): Shape =>
    times(16, (step) => {
      const share = start + ((end - start) * step) / 15;
      const reach = radius + 2.5 * Math.sin(share * 5 + phase) + drift * share;
      const [x, y] = polar(ORIGIN, Math.max(1, reach), from + share * sweep, squash);
      return polar([centre[0] + x, centre[1] + y], lane * width, from + share * sweep);
    });
  const isRibbon = width > 8;
  const stroke = (spine: Shape, colour: string, breadth: number): Art =>
    isRibbon
      ? fill(
          sleeve(spine, (share) => (breadth / 2) * (0.8 + 0.2 * Math.sin(share * 8 + phase))),
          colour,
        )
      : line(spine, colour, breadth);
  return [
    at(
      [1.4, 2.2],
      line(course((abreast - 1) / 2, 0.06, 0.94), mix(edge, SHADOW, 0.5), abreast * width + 2, 0.28),
    ),
    times(abreast, (lane) => {
      const spine = course(lane, random(0, 0.1), random(0.9, 1));
      const [glintAt, streakAt] = [random(0.15, 0.6), random(0.1, 0.6)];
      return [
        stroke(spine, edge, width + 0.9),
        stroke(spine, body, width - 1),
        coating
          ? fill(spindle(course(lane + 0.12, streakAt, streakAt + 0.3), width * 0.36), coating, 0.75)
          : '',
        at([-0.5, -0.7], fill(spindle(course(lane, glintAt, glintAt + 0.26), width * 0.16), light, 0.9)),
      ];
    }),
  ];
}

const GOLDEN_TURN = 137.5;

/** Loose loops under crossing bundles: pasta as it falls from the tongs. */
function tangle(strand: Strand, radius = 118): Art {
  const random = seeded(strand);
  const size = radius / 118;
  const low = { ...strand, tones: deepen(strand.tones, 0.28), abreast: Math.max(1, strand.abreast - 1) };
  const loops = (count: number, pasta: Strand, offset: number, reach: number, drift: number): Art =>
    times(count, (index) => {
      const degrees = index * GOLDEN_TURN + offset;
      const centre = polar(CENTRE, (offset + random(-9, 9)) * size, degrees);
      const loop = { centre, radius: (reach + random(-6, 6)) * size, from: degrees - 140, sweep: 275, drift };
      return bundle(pasta, loop);
    });
  return [
    bed([200, 200, radius * 0.9], mix(strand.tones[0], SHADOW, 0.15)),
    loops(19, low, 76, 36, 0),
    loops(6, low, 20, 24, 0),
    loops(14, strand, 42, 48, -14),
  ];
}

/** A tangle crowned with a raised twirl, from overhead. */
export function nest(strand: Strand, radius = 124): Art {
  const random = seeded(strand, radius);
  const turns = strand.abreast > 1 ? 15 : 12;
  return [
    tangle(strand, radius),
    glow(oval([205, 207], 82), mix(strand.tones[0], SHADOW, 0.55), 0.9),
    dot([197, 195], 56, strand.tones[0]),
    times(turns, (turn) =>
      bundle(strand, {
        centre: [197 + random(-5, 5), 195 + random(-5, 5)],
        radius: 54 - (turn * 54) / turns,
        from: turn * GOLDEN_TURN,
        sweep: random(195, 255),
        drift: -6,
      }),
    ),
  ];
}

/** A tall twirl in the seated view, standing on `base`. */
export function twirl(strand: Strand, [x, y]: Point, radius: number, height: number): Art {
  const random = seeded(strand, radius);
  const low = { ...strand, tones: deepen(strand.tones, 0.25), abreast: 2 };
  const skirt = ring([x, y, radius * 0.86, radius * 0.48], 15).toSorted((a, b) => a[1] - b[1]);
  const levels = 15;
  return [
    bed([x, y, radius, radius * 0.56], strand.tones[0]),
    skirt.map((centre) =>
      bundle(low, { centre, radius: random(28, 42), from: (centre[2] ?? 0) - 150, sweep: 300, squash: 0.6 }),
    ),
    times(levels, (level) => {
      const share = level / (levels - 1);
      const reach = radius * 0.86 * (1 - share ** 1.7) ** 0.75 + 5;
      const loop = {
        centre: ORIGIN,
        radius: reach,
        from: random(-75, -35),
        sweep: 300,
        squash: 0.52,
        drift: -7,
      };
      return at(
        [
          x + random(-4, 4),
          y - 8 - height * share,
          (level % 3 ? -1 : 0.8) * random(8, 24) * (0.45 + share * 0.7),
        ],
        fill(oval(ORIGIN, reach, reach * 0.52), strand.tones[0]),
        bundle({ ...strand, tones: deepen(strand.tones, 0.2 * (1 - share)) }, loop),
      );
    }),
  ];
}
