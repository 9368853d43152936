import {
  type Art,
  dot,
  GLINT,
  line,
  locate,
  mottle,
  ORIGIN,
  type Part,
  piece,
  points,
  polar,
  ramp,
  row,
  type Spot,
  times,
  type Tones,
} from '../kit/index.ts';

const SILVER: Tones = ['#56646E', '#C4CCCC', '#F6F4EA'];

/** A tail fin that spreads from its spot along x. */
export const tailFin = (spot: Spot, tones: Tones): Art =>
  piece(spot, points('-4,-5 10,-12 28,-22 28,-22 17,0 28,22 28,22 10,12 -4,5'), tones, {
    detail: times(11, (ray) => line([[-6, 0], polar(ORIGIN, 40, ray * 8 - 40)], tones[0], 0.7, 0.7)),
    plump: 0,
  });

/** A headed sardine, floured and fried. */
export const sardine: Part = (spot) => {
  const body = points('-58,-14 -58,-14 -20,-19 24,-13 58,-4 58,4 24,13 -20,19 -56,13 -56,13');
  const detail = [
    ramp('M-60 -20H60V-3Q0 2 -60 -2Z', 'down', ['#24384C', '#4E6E84', '#9CB0B8']),
    mottle(body, '#C88A2C', { size: 3, streak: 2, cover: 0.5, opacity: 0.7 }),
    row([-42, -3], [14, -2], 6).map((mark) => dot(mark, 1.4, '#24384C', 0.7)),
    line('M-48 4Q0 8 44 2', GLINT, 1.6, 0.7),
  ];
  return [
    tailFin([...locate([56, 0], spot), spot[2], (spot[3] ?? 1) * 0.75], ['#4A3420', '#94703C', '#C09A58']),
    piece(spot, body, SILVER, { detail }),
  ];
};
