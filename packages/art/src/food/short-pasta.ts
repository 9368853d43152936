import { bed } from './sauces.ts';
import {
  arc,
  type Art,
  at,
  bevel,
  blob,
  border,
  bow,
  box,
  clip,
  cycle,
  deal,
  deepen,
  fill,
  heap,
  jitter,
  line,
  mix,
  ORIGIN,
  oval,
  type Part,
  piece,
  place,
  points,
  seeded,
  SHADOW,
  type Shape,
  sleeve,
  solid,
  spindle,
  type Spot,
  stretch,
  type Tones,
} from '../kit/index.ts';

export const SEMOLA: Tones = ['#C4963E', '#F0D68E', '#FDF0C4'];
export const EGG_PASTA: Tones = ['#C88A1E', '#F4CC5C', '#FFECA6'];
export const SAUCED_PASTA: Tones = ['#B04A16', '#EC9A44', '#FAC674'];

export type PastaShape = (tones: Tones) => Part;

/** Two courses of short pasta, the lower one in shade. */
export function mound(shape: PastaShape, tones: Tones, count: number, radius = 116): Art {
  return [
    bed([200, 200, radius * 0.96], mix(tones[0], SHADOW, 0.2)),
    deal(heap([200, 201, radius], count), shape(deepen(tones, 0.3))),
    deal(heap([198, 197, radius * 0.86], Math.round(count * 0.62), 1.04), shape(tones)),
  ];
}

function ridgedTube(spot: Spot, tones: Tones, outline: Shape, mouth: Shape): Art {
  const ridges = [-7.5, -4.5, -1.5, 1.5, 4.5, 7.5].map((y) => [
    line(`M-36 ${y}H36`, tones[0], 0.8, 0.55),
    line(`M-36 ${y + 1.1}H36`, tones[2], 0.7, 0.7),
  ]);
  const opening = [fill(mouth, mix(tones[0], SHADOW, 0.45)), border(mouth, tones[2], 2)];
  return piece(spot, outline, tones, { detail: [ridges, opening], plump: 0.8, gloss: 0.4 });
}

export const rigatone: PastaShape = (tones) => (spot) =>
  ridgedTube(spot, tones, box(ORIGIN, 27, 11, 3.4), oval([21.5, 0], 4.4, 9));

export const penna: PastaShape = (tones) => (spot) =>
  ridgedTube(spot, tones, bevel(points('-34,8 -19,-8 34,-8 19,8'), 2.4), oval([23, 0, -44], 10, 3.4));

export const trofia: PastaShape = (tones) => (spot) => {
  const spine = bow(29, seeded(spot)(-7, 7));
  const twists = [2, 4, 6].map((joint) =>
    at(
      cycle(spine, joint),
      line('M-9 -5C-1 -4 1 4 9 5', tones[0], 1.3, 0.75),
      line('M-4 -4C2 -3 4 1 9 2', tones[2], 1.6, 0.9),
    ),
  );
  const outline = sleeve(
    spine,
    (share) => 1 + Math.sin(share * Math.PI) * 3.6 + Math.cos(share * Math.PI * 8) * 0.7,
  );
  return piece(spot, outline, tones, { detail: twists, plump: 0.5 });
};

/** Some lie hollow side up, and some show the dome that the knife has roughened. */
export const orecchietta: PastaShape = (tones) => (spot) => {
  const [x, y, turn = 0] = spot;
  const hollow = blob(spot, 11.5, 10);
  const detail =
    turn < 230
      ? [
          fill(hollow, mix(tones[0], tones[1], 0.25)),
          clip(hollow, fill(oval([x + 3, y + 4], 11), tones[1])),
          border(hollow, tones[2], 1.6),
        ]
      : at(
          spot,
          [-9, -4.5, 0, 4.5, 9].map((ridge) => line(`M${ridge} -11q3 11 0 22`, tones[0], 0.8, 0.5)),
        );
  return solid(blob(spot, 18, 16, 0.06), tones, { detail, gloss: 0.5 });
};

export const cavatello: PastaShape = (tones) => (spot) =>
  piece(spot, jitter(points('-23,0 -17,-10 0,-11 17,-10 23,0 17,10 0,11 -17,10'), 1, spot), tones, {
    detail: [
      fill(spindle(bow(17, 3), 2.2), tones[0]),
      line(place(bow(15, 4), [0, -4.5]), tones[2], 1.8),
      line(place(bow(15, -2), [0, 4.5]), tones[2], 1.6),
    ],
    gloss: 0.4,
  });

export const gnocco: PastaShape = (tones) => (spot) =>
  piece(spot, jitter(box(ORIGIN, 21, 15, 9), 1, spot), tones, {
    detail: [-12, -5, 2, 9].map((x) => [
      line(`M${x} -13q4 13 0 26`, tones[0], 1.6, 0.55),
      line(`M${x + 2.4} -12q4 12 0 24`, tones[2], 1.4, 0.8),
    ]),
    plump: 0.8,
    gloss: 0.5,
  });

/** A peaked fold of pasta behind a plump ring, pinched shut round its navel. */
export const tortellino: PastaShape = (tones) => (spot) => {
  const peak = points('-22,4 -19,-10 -9,-17 0,-28 0,-28 9,-17 19,-10 22,4 0,-2');
  const belly = sleeve(
    stretch(arc([0, 5], 13, 115, 425), 1.12, 0.9),
    (share) => 3.4 + 4.6 * Math.sin(share * Math.PI),
  );
  const tail = points('-10,11 0,11 13,15 13,15 5,22 -8,21');
  return [
    piece(spot, peak, deepen(tones, 0.12), {
      detail: line('M0 -23V-10M-9 -14l2 5M9 -14l-2 5', tones[0], 0.9, 0.6),
      plump: 0.3,
      shadow: 0.25,
    }),
    piece(spot, belly, tones, {
      detail: line('M-6 1l-5 -3M6 1l5 -3M0 -1v-4', tones[0], 0.9, 0.7),
      plump: 0.9,
      gloss: 0.6,
      shadow: 0.25,
    }),
    piece(spot, tail, tones, { plump: 0.5, shadow: 0.2 }),
  ];
};
