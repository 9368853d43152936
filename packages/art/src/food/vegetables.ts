import { sheen } from './sauces.ts';
import {
  arc,
  at,
  bevel,
  blob,
  border,
  bow,
  deal,
  dust,
  fill,
  GLINT,
  glow,
  jitter,
  line,
  lit,
  mix,
  ORIGIN,
  oval,
  type Part,
  piece,
  place,
  points,
  ring,
  scatter,
  seeded,
  SHADOW,
  type Shape,
  sleeve,
  spindle,
  type Spot,
  spots,
  stretch,
  type Tones,
  trace,
} from '../kit/index.ts';

export const TOMATO: Tones = ['#A01E10', '#DE3A20', '#F66E44'];
export const POTATO: Tones = ['#B9802A', '#EFCB72', '#FCE9AC'];
export const CARROT: Tones = ['#B04A0E', '#E87E22', '#F8A850'];
export const CELERY: Tones = ['#6E8A2C', '#AEC25E', '#D8E296'];
export const RED_PEPPER: Tones = ['#8C140C', '#D42E18', '#F45E34'];
export const YELLOW_PEPPER: Tones = ['#C07C08', '#F2B81E', '#FFDE60'];
export const GREEN_PEPPER: Tones = ['#35561A', '#648E2A', '#9CBC4C'];
const AUBERGINE_SKIN = '#38162E';
const FRIED_AUBERGINE: Tones = ['#86440F', '#D4922E', '#F2C660'];

/** A knife-cut piece, never quite square. */
export const chunk = (spot: Spot, width: number, height = width): Shape =>
  bevel(jitter(stretch(points('-1,-1 1,-1 1,1 -1,1'), width, height), height * 0.28, spot), height * 0.24);

export const dice =
  (tones: Tones, size: number): Part =>
  (spot) =>
    piece(spot, chunk(spot, size, size * 0.85), tones, { thickness: size * 0.4, plump: 0.3, gloss: 0.7 });

export const aubergineCube: Part = (spot) =>
  piece(spot, chunk(spot, 16, 13), FRIED_AUBERGINE, {
    detail: [
      glow(blob([3, 5], 13, 8), '#8A3C12', 0.6),
      dust([0, 4, 10, 5], 7, '#5A2A0C', 1),
      fill('M-24 -22H24V2Q0 -3 -24 3Z', AUBERGINE_SKIN),
      line('M-9 -8q8 -3 16 -1', '#9A6A96', 1.5, 0.8),
    ],
    thickness: 5,
    side: '#5C2614',
    gloss: 0.6,
    plump: 0.3,
  });

export const aubergineRound: Part = (spot) => {
  const outline = jitter(blob(ORIGIN, 30, 26, 0.04), 1.5, spot);
  const detail = [
    scatter([0, 0, 18], 6, 8).map((patch) => glow(blob(patch, 11, 8), '#7A340E', 0.6)),
    dust([0, 0, 15, 12], 14, '#6A3410', 1.1, 0.7),
    border(outline, AUBERGINE_SKIN, 7),
    sheen([0, 0, 16], 3),
  ];
  return piece(spot, outline, FRIED_AUBERGINE, { detail, thickness: 4, side: AUBERGINE_SKIN, plump: 0.15 });
};

export const celerySlice: Part = (spot) =>
  piece(
    spot,
    sleeve(arc([0, 5], 10, 195, 345), () => 4.2),
    CELERY,
    { thickness: 3, gloss: 0.6 },
  );

/** A chamber of seeds in its jelly, pointing outwards. */
const seedChamber: Part = (spot) =>
  at(
    spot,
    fill(points('-8,0 -3,-8 7,-10 10,0 7,10 -3,8'), '#B42410'),
    glow(oval([2, 0], 8), '#F0902C', 0.8),
    spots('2,-5,-30 4,0,0 2,5,30 -2,0,0').map((seed) => fill(oval(seed, 2.2, 1.1), '#FAD878')),
  );

export const tomatoSlice: Part = (spot) =>
  piece(spot, blob(ORIGIN, 41, 39, 0.025), TOMATO, {
    detail: [
      glow(oval(ORIGIN, 16), '#FA9A72', 0.9),
      deal(ring([0, 0, 22], 6, 1.05), seedChamber),
      sheen([0, 0, 28], 5),
    ],
    thickness: 5,
    plump: 0.15,
    gloss: 0.5,
  });

export const cherryTomato: Part = (spot) =>
  piece(spot, oval(ORIGIN, 16, 14.5), TOMATO, {
    detail: [
      border(oval(ORIGIN, 13.5, 12), '#F8845A', 1.6, 0.7),
      deal(ring([0, 0, 6.5], 2, 0.66), seedChamber),
    ],
    thickness: 3,
    plump: 0.2,
    gloss: 0.7,
  });

export const pepperStrip =
  (tones: Tones): Part =>
  (spot) => {
    const spine = bow(34, seeded(spot)(6, 18));
    const detail = [
      line(place(spine, [0, 6]), tones[2], 3, 0.7),
      scatter([0, -2, 26, 4], 2, 14).map((blister) => glow(blob(blister, 8, 5), '#7A2A08', 0.35)),
    ];
    const outline = sleeve(spine, (share) => 4.5 + 4 * Math.sin(share * 2.6));
    return piece(spot, outline, tones, { detail, gloss: 0.85, thickness: 2 });
  };

export const onionSliver =
  ([edge, body, light]: Tones): Part =>
  (spot) => {
    const spine = place(bow(22, seeded(spot)(8, 20)), spot);
    return [
      at([1, 1.6], fill(spindle(spine, 3), SHADOW, 0.2)),
      fill(spindle(spine, 3), edge),
      fill(spindle(spine, 2.2), body),
      at([-0.4, -0.6], fill(spindle(spine.slice(2, 7), 0.8), light)),
    ];
  };

/** A wilted, crinkled leaf with a pale rib. */
export const wiltedLeaf =
  (tones: Tones): Part =>
  (spot) => {
    const spine = bow(22, seeded(spot)(-12, 12));
    const veins = spine.map((joint) => at(joint, line('M6 -9L0 0L6 9', tones[2], 0.7, 0.7)));
    return piece(spot, jitter(trace(spindle(spine, 10), 6), 2.4, spot), tones, {
      detail: [veins, line(spine, mix(tones[2], GLINT, 0.3), 1.8)],
      gloss: 0.35,
    });
  };

export const lemonWedge: Part = (spot) =>
  piece(spot, points('-36,-6 -36,-6 0,-9 36,-6 36,-6 28,16 0,26 -28,16'), ['#C89A0C', '#F4CE28', '#FCE45C'], {
    detail: [
      fill('M-32 -10H32C28 26 -28 26 -32 -10', '#FFF9DA'),
      lit('M-28 -10H28C24 20 -24 20 -28 -10', ['#FEF2A0', '#F6DA52']),
      line('M0 -8L-19 7M0 -8L-7 13M0 -8L7 13M0 -8L19 7', '#FFF9DA', 1.2),
    ],
    plump: 0.15,
    thickness: 3,
  });
