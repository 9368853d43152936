import { outlineOf } from './sauces.ts';
import {
  type Area,
  type Art,
  at,
  blob,
  border,
  bow,
  cycle,
  dot,
  dust,
  fill,
  GLINT,
  glow,
  jitter,
  line,
  mix,
  ORIGIN,
  oval,
  type Part,
  piece,
  place,
  points,
  roughen,
  seeded,
  SHADOW,
  type Shape,
  sleeve,
  spindle,
  type Spot,
  stretch,
  times,
  type Tones,
} from '../kit/index.ts';

const BASIL: Tones = ['#22561F', '#3F8A34', '#7DBB52'];
const SAGE: Tones = ['#4A6340', '#7C9668', '#AEC096'];
const BAY: Tones = ['#33451A', '#5C742C', '#8A9E4A'];
const MINT: Tones = ['#1F6230', '#3E9A48', '#86CC6C'];

function leaf(spot: Spot, outline: Shape, length: number, tones: Tones, gloss: number): Art {
  const veins = times(4, (index) => {
    const x = length * (0.14 + index * 0.18);
    return line(`M${x + 8} -8Q${x + 5} -3 ${x} 0Q${x + 5} 3 ${x + 8} 8`, tones[0], 0.6, 0.5);
  });
  const detail = [
    fill(`M0 0H${length}V20H0Z`, tones[0], 0.22),
    veins,
    line(`M0 0H${length * 0.88}`, mix(tones[2], GLINT, 0.35), 0.9, 0.9),
  ];
  return [
    at(spot, line('M-4 0.5L2 0', tones[1], 1.6)),
    piece(spot, outline, tones, { detail, gloss, plump: 0.35 }),
  ];
}

const BROAD_LEAF = points('0,0 0,0 4,-11 18,-15 31,-7 39,0 39,0 30,8 17,14 4,10');
const SLIM_LEAF = points('0,0 0,0 8,-8 24,-11 40,-7 50,0 40,7 24,10 8,7');

export const basil: Part = (spot) => leaf(spot, BROAD_LEAF, 39, BASIL, 0.45);
export const sage: Part = (spot) => leaf(spot, roughen(SLIM_LEAF, 0.4, 3), 48, SAGE, 0);
export const bay: Part = (spot) => leaf(spot, place(spindle(bow(29, 0), 10), [29, 0]), 58, BAY, 0.35);
export const mint: Part = (spot) => leaf(spot, roughen(stretch(BROAD_LEAF, 0.75), 0.9, 2.4), 29, MINT, 0);

/** Leaves that spring from one tip. */
export const sprig = (herb: Part, [x, y, degrees = 0, scale = 1]: Spot): Art => [
  herb([x, y, degrees - 78, scale * 0.9]),
  herb([x, y, degrees + 84, scale * 0.85]),
  herb([x, y, degrees, scale]),
  herb([x, y, degrees + 175, scale * 0.5]),
];

export const rosemary: Part = (spot) => {
  const random = seeded(spot);
  const needles = times(30, (index): Spot => [index * 2.5 - 38, 0, (index % 2 ? 1 : -1) * random(22, 52)]);
  const needle = place(spindle(bow(9, 1.5), 1.7), [9, 0]);
  return [
    at(
      [1.5, 2.2],
      at(
        spot,
        needles.map((base) => fill(place(needle, base), SHADOW, 0.3)),
      ),
    ),
    at(
      spot,
      line('M-48 1Q0 -1 40 0', '#6A5028', 2),
      needles.map((base, index) =>
        fill(place(needle, base), cycle(['#2C5230', '#4A7642', '#6F9658'], index)),
      ),
    ),
  ];
};

export const parsley = (area: Area, count: number): Art => [
  dust(area, count * 0.6, '#2A6426', 2.8),
  dust(area, count * 0.5, '#5A9E3A', 2.3),
];

export const pepper = (area: Area, count: number, size = 1.5): Art => dust(area, count, '#2B1D14', size);

export const peppercorn: Part = (spot) =>
  piece(spot, blob(ORIGIN, 3.6, 3.4), ['#0E0906', '#2B1D14', '#6A5646'], { gloss: 0.6 });

/** Grated cheese: crumbs that thicken to a drift in the middle. */
export function gratedCheese([x, y, width, height = width]: Area): Art {
  const spread = (share: number): Area => [x, y, width * share, height * share];
  return [
    glow(outlineOf(spread(0.95), 0.2), '#FFF8E0', 0.85),
    dust(spread(1), width * 3, '#D2AC5C', 2, 0.7),
    dust(spread(0.95), width * 7, '#FFFCF0', 2.3),
    dust(spread(2.3), width * 6, '#FFFCF0', 1.4),
  ];
}

export const garlicSlice: Part = (spot) =>
  piece(spot, points('-10,0 -6,-7 4,-7 12,0 12,0 4,6 -6,7'), ['#C48A30', '#F6E2A6', '#FFF8DC'], {
    detail: border(oval([-1, 0], 3.4, 2), '#D9B565', 0.8),
    plump: 0.3,
  });

export const garlicClove: Part = (spot) =>
  piece(
    spot,
    points('-15,2 -11,-9 2,-11 12,-6 20,-8 20,-8 14,4 2,10 -10,9'),
    ['#B07E34', '#EED49A', '#FFF4D4'],
    {
      detail: line('M-12 0Q2 2 17 -6M-10 5Q4 7 16 -3', '#C49A52', 0.7, 0.7),
      gloss: 0.7,
    },
  );

const CHILLI: Tones = ['#7C0E0A', '#CC2414', '#F2562E'];

export const chilli: Part = (spot) => [
  at(spot, line('M-28 3q-8 1 -13 8', '#4E6E26', 2.6)),
  piece(
    spot,
    sleeve(bow(30, 9), (share) => 6.5 * (1 - share ** 2.2) + 0.3),
    CHILLI,
    { gloss: 0.85 },
  ),
  piece(spot, blob([-29, 4, -28], 3.4, 6.5), BAY),
];

export const chilliRing: Part = (spot) =>
  at(
    spot,
    border(oval([0.6, 1], 4.4, 3.4), SHADOW, 2.4, 0.25),
    border(oval(ORIGIN, 4.4, 3.4), CHILLI[1], 2.4),
    dot([1, 0], 1.1, '#F8DC86'),
  );

export const caper: Part = (spot) =>
  piece(spot, blob(ORIGIN, 5.4, 4.6), ['#333F14', '#62722A', '#98A44E'], {
    detail: line('M-5 0Q0 -3 5 0M-5 1Q0 3 5 1', '#333F14', 0.6, 0.7),
    gloss: 0.6,
  });

export const GREEN_OLIVE: Tones = ['#4E5E16', '#8A9C2E', '#C0C85C'];
export const DARK_OLIVE: Tones = ['#200E10', '#4C2628', '#845048'];

export const olive =
  (tones: Tones): Part =>
  (spot) =>
    piece(spot, oval(ORIGIN, 12, 8.6), tones, {
      detail: fill(oval([8.5, 0], 1.8, 2.8), tones[0]),
      gloss: 0.85,
    });

export const pineNut: Part = (spot) =>
  piece(spot, points('-7,0 -5,-3.4 2,-3 8,0 2,3 -5,3.4'), ['#B9863C', '#F2DBA4', '#FFF6DA'], { gloss: 0.6 });

export const raisin: Part = (spot) =>
  piece(spot, jitter(blob(ORIGIN, 6.5, 4.6), 0.9, spot), ['#34120A', '#6C2E16', '#A45C28'], {
    detail: line('M-4 -1q4 -2 8 0M-4 2q4 -1 7 0', '#34120A', 0.7),
    gloss: 0.5,
  });

export const almond: Part = (spot) =>
  piece(spot, points('-13,0 -10,-8 2,-8 15,0 15,0 2,8 -10,8'), ['#6C3414', '#AE642C', '#D08C4A'], {
    detail: line('M-11 -3Q0 -6 12 -1M-12 0H12M-11 3Q0 6 12 1', '#6C3414', 0.6, 0.6),
  });

export const coffeeBean: Part = (spot) =>
  piece(spot, oval(ORIGIN, 9, 6.3), ['#24100A', '#4A2614', '#7C4C2C'], {
    detail: line('M-8 0q4 -2.5 8 0t8 0', '#1E0E06', 1.3),
    gloss: 0.35,
  });
