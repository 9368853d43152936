import {
  type Art,
  at,
  box,
  castShadow,
  clip,
  fill,
  GLINT,
  line,
  lit,
  mix,
  mottle,
  ORIGIN,
  picture,
  SHADOW,
  type Spot,
  times,
} from '../kit/index.ts';

const TABLES = {
  sage: '#6F978E',
  clay: '#C9836A',
  cobalt: '#3F6C99',
  sky: '#8DB3C7',
  navy: '#2C4763',
  teal: '#2F7479',
  olive: '#8A9556',
  forest: '#476B4C',
  ochre: '#DDA945',
  straw: '#E6C784',
  plum: '#7D4A68',
  wine: '#86343A',
  tomato: '#BC4E34',
  rose: '#DCA39A',
} as const;

/** Lays everything on a coloured table and finishes it with a faint paper grain. */
export function onTable(table: keyof typeof TABLES, ...art: Art[]): string {
  const square = 'M0 0H400V400H0Z';
  const colour = TABLES[table];
  return picture(
    lit(square, [mix(colour, GLINT, 0.1), colour, mix(colour, SHADOW, 0.08)]),
    art,
    mottle(square, '#40260D', { size: 0.5, cover: 0.35, opacity: 0.05 }),
  );
}

const CLOTH = box(ORIGIN, 115, 150, 1);

const cloth = (spot: Spot, weave: Art): Art =>
  at(spot, castShadow(CLOTH, 3, 0.3), fill(CLOTH, '#F4EBD8'), clip(CLOTH, weave));

export const linen = (spot: Spot, stripe: string): Art =>
  cloth(spot, [
    [-101, 101].map((x) => [
      line(`M${x} -150v300`, stripe, 5, 0.8),
      line(`M${x * 0.9} -150v300`, stripe, 1.5, 0.8),
    ]),
    times(74, (thread) => line(`M-115 ${thread * 4 - 147}h230`, '#B9A680', 0.4, 0.35)),
  ]);

export const gingham = (spot: Spot, check: string): Art =>
  cloth(
    spot,
    times(11, (band) => [
      line(`M${band * 28 - 136} -150v300`, check, 14, 0.45),
      line(`M-115 ${band * 28 - 143}h230`, check, 14, 0.45),
    ]),
  );
