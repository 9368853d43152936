import {
  type Art,
  at,
  border,
  castShadow,
  CENTRE,
  clip,
  cycle,
  distance,
  dot,
  fill,
  line,
  mix,
  ORIGIN,
  oval,
  radians,
  ramp,
  ring,
  SHADOW,
  type Shape,
  soft,
  type Spot,
  trace,
} from '../kit/index.ts';

export const GLAZE = {
  blue: '#2F5D8A',
  gold: '#D9A030',
  green: '#4C7B45',
  red: '#B5482A',
  plum: '#7D3F66',
  white: '#FFFBF2',
} as const;

/** One repeat of each rim pattern, with x running along the rim. */
const MOTIFS = {
  leaves: (colour: string): Art => [
    fill('M-10 0Q-3 -9 7 -5Q0 1 -10 0M-10 0Q-1 0 5 6Q-5 8 -10 0', colour, 0.9),
    dot([15, 0], 2.2, GLAZE.gold),
  ],
  scallops: (colour: string): Art => [
    line('M-19 -8Q0 20 19 -8', colour, 2.2),
    fill('M-9 -9Q0 7 9 -9Z', GLAZE.gold),
    dot([19, 4], 2, colour),
  ],
  waves: (colour: string): Art => line('M-20 6C-8 7 -8 -7 3 -6C10 -5 9 3 3 1C3 7 12 7 19 6', colour, 2.4),
  flowers: (colour: string): Art => [
    ring([0, 0, 4.6], 5).map((petal) => dot(petal, 2.9, colour, 0.9)),
    dot(ORIGIN, 2.2, GLAZE.gold),
    fill('M11 2Q17 -6 27 -1Q19 6 11 2', GLAZE.green, 0.85),
  ],
  lemons: (colour: string): Art => [
    fill('M-11 0Q-8 -7 0 -6.5Q8 -6 11 0Q8 7 0 6.5Q-8 6 -11 0', '#EDBE2E'),
    fill('M12 0Q16 -9 26 -6Q21 1 12 0M12 1Q21 0 25 7Q15 9 12 1', colour, 0.9),
  ],
  diamonds: (colour: string): Art => [
    fill('M-10 0L0 -7L10 0L0 7Z', colour, 0.9),
    dot(ORIGIN, 2, GLAZE.white),
    line('M19 -6V6', GLAZE.gold, 2.6),
  ],
  dots: (colour: string): Art => [dot([-10, 0], 3.6, colour, 0.9), dot([9.5, 0], 2.2, GLAZE.gold)],
} as const;

export type Rim = readonly [motif: keyof typeof MOTIFS, colour: string, ground?: string];

function paintedRim([motif, colour]: Rim, width: number, height: number): Art {
  const path = trace(oval(CENTRE, width, height), 1);
  const steps = path.map((point, index) => distance(point, cycle(path, index + 1)));
  const length = steps.reduce((sum, step) => sum + step);
  const spacing = length / Math.round(length / 39);
  let travelled = 0;
  return path.map(([x, y], index) => {
    const repeat = Math.floor(travelled / spacing);
    travelled += cycle(steps, index);
    if (Math.floor(travelled / spacing + 1e-6) === repeat) return '';
    const [nextX, nextY] = cycle(path, index + 1);
    return at([x, y, Math.atan2(nextY - y, nextX - x) / radians(1)], MOTIFS[motif](colour));
  });
}

/** A painted plate in the middle of the table. Give it a height to make an oval platter. */
export function plate(rim: Rim, width = 188, height = width): Art {
  const [, colour, ground = GLAZE.white] = rim;
  const inset = (by: number, centre: Spot = CENTRE): Shape => oval(centre, width - by, height - by);
  return [
    castShadow(inset(0), 11),
    fill(inset(0, [200, 203]), mix(ground, '#8A7048', 0.35)),
    fill(inset(0), ground),
    border(inset(5), colour, 3),
    paintedRim(rim, width - 19, height - 19),
    fill(inset(33), '#E6DAC2'),
    soft(1.8, fill(inset(38, [203, 204]), '#FDF8EC')),
  ];
}

/** A deep bowl, whose near wall shades the contents. */
export function bowl(rim: Rim, radius: number, ...contents: Art[]): Art {
  const hollow = oval(CENTRE, radius - 32);
  return [
    castShadow(oval(CENTRE, radius), 17, 0.3),
    plate(rim, radius),
    ramp(hollow, 'down', ['#D5C5A6', '#F3EAD6']),
    contents,
    clip(hollow, soft(4, border(oval([206, 208], radius - 21), SHADOW, 16, 0.22))),
    border(hollow, rim[1], 1.6),
  ];
}
