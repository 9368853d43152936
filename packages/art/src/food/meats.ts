import { sheen } from './sauces.ts';
import {
  type Area,
  type Art,
  at,
  bevel,
  bow,
  dust,
  fill,
  type Finish,
  girth,
  glow,
  jitter,
  line,
  locate,
  mottle,
  type Outline,
  oval,
  type Part,
  piece,
  place,
  points,
  roughen,
  scatter,
  SHADOW,
  type Shape,
  spindle,
  type Spot,
  stretch,
  type Tones,
} from '../kit/index.ts';

export const BONE: Tones = ['#B08E58', '#EEDDB4', '#FFF8E2'];

/** A crisp baton of guanciale, striped with lean and fat. */
export const guanciale: Part = (spot) => {
  const outline = bevel(jitter(points('-14,-7 0,-7 14,-7 14,7 0,7 -14,7'), 2, spot), 0.7);
  const streak = (y: number): Shape => jitter(place(bow(17, 0), [0, y]), 0.8, [spot, y]);
  const detail = [
    line(streak(-4), '#A63A20', 6),
    line(streak(4.5), '#C2572E', 2.6),
    line(streak(-7.5), '#6A2410', 2.4),
    dust([0, 0, 12, 6], 7, '#6A2410', 1.2, 0.6),
  ];
  return piece(spot, outline, ['#9A4A1C', '#EDB268', '#FADCA0'], {
    detail,
    thickness: 2.4,
    gloss: 0.8,
    plump: 0.2,
  });
};

/** Browning from the pan, with the shine of its fat. */
export function searing(outline: Shape, [edge, , light]: Tones): Art {
  const size = girth(outline);
  return [
    mottle(outline, edge, { size: 9, cover: 0.45, opacity: 0.75 }),
    mottle(outline, light, { size: 2.2, cover: 0.2, opacity: 0.6, crisp: true }),
    sheen([0, 0, size * 0.9, size * 0.7], size / 5),
  ];
}

export const browned = (spot: Spot, outline: Shape, tones: Tones, finish: Finish = {}): Art =>
  piece(spot, outline, tones, {
    plump: 0.9,
    gloss: 0.5,
    shadow: 0.45,
    ...finish,
    detail: [searing(outline, tones), finish.detail ?? ''],
  });

/** A cleaned rib that runs from its spot along x. */
export const rib = (spot: Spot, length: number): Art =>
  piece(spot, bevel(stretch(points('0,-1.2 0.5,-1.1 1,-0.6 1,1.2 0.5,0.7 0,1.2'), length, 7), 3), BONE, {
    detail: [
      glow(oval([length * 0.3, 0], length * 0.45, 14), '#A8662A', 0.8),
      fill(oval([length - 2, 2], 3, 5), '#A8662A'),
    ],
    plump: 0.9,
  });

/** A bone that runs from its spot along x and ends in a knuckle. */
function bone(spot: Spot, length: number, halfWidth = 5): Art {
  const shaft = stretch(
    points('0,-1 0.5,-0.9 0.78,-1 0.9,-2 1.03,-1.5 0.97,0 1.03,1.5 0.9,2 0.78,1 0.5,0.9 0,1'),
    length,
    halfWidth,
  );
  return piece(spot, shaft, BONE, {
    detail: glow(oval([length * 0.3, 0], length * 0.4, 12), '#A8662A', 0.7),
  });
}

export const drumstick =
  (tones: Tones): Part =>
  (spot) => [
    bone([...locate([30, 0], spot), spot[2], spot[3]], 44),
    browned(spot, roughen(points('-52,0 -44,-26 -14,-31 16,-17 44,-8 44,8 16,16 -12,30 -42,26'), 0.8), tones),
  ];

export const thigh =
  (tones: Tones): Part =>
  (spot) =>
    browned(
      spot,
      roughen(jitter(points('-46,-8 -34,-34 6,-36 42,-24 48,10 24,34 -14,32 -42,22'), 4, spot), 0.9),
      tones,
      {
        detail: line('M-30 -14Q-4 -24 26 -12M-24 10Q0 2 28 12', tones[0], 1.4, 0.45),
      },
    );

/** The lines along which slow-cooked meat comes apart. */
export const fibres = (area: Area, count: number, [edge, , light]: Tones): Art =>
  scatter(area, count, 3).map(([x, y, turn = 0]) => {
    const fibre = place(spindle(bow(6 + turn / 30, 2), 0.9), [x, y, turn / 24 - 8]);
    return [fill(fibre, edge, 0.75), at([-0.4, -1.4], fill(fibre, light, 0.6))];
  });

export const stewedChunk =
  (tones: Tones): Part =>
  (spot) =>
    piece(
      spot,
      roughen(bevel(jitter(points('-28,-20 4,-25 29,-15 27,20 -6,23 -29,15'), 6, spot), 2), 2, 5),
      tones,
      {
        detail: [
          fibres([0, 0, 28, 22], 20, tones),
          glow(jitter(oval([8, 6], 26, 16), 4, spot), tones[0], 0.65),
          sheen([0, 0, 20, 14], 4),
        ],
        thickness: 8,
        gloss: 0.45,
        shadow: 0.5,
      },
    );

export const twine = (spine: Outline): Art => [
  at([1.5, 1], line(spine, SHADOW, 5, 0.4)),
  line(spine, '#EAD6A8', 2.2),
];
