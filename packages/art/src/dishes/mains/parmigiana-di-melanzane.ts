import { bulge, type Corners, portion, stratum, topOf } from '../../food/portions.ts';
import { meltedCheese, MOZZARELLA, sugo, TOMATO_SAUCE } from '../../food/sauces.ts';
import { basil, sprig } from '../../food/seasonings.ts';
import {
  type Art,
  border,
  bow,
  deal,
  dust,
  fill,
  line,
  mottle,
  place,
  points,
  roughen,
  seeded,
  solid,
  spindle,
  spots,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const SLICE: Corners = { left: [74, 178], front: [214, 228], right: [326, 166], back: [190, 120] };
const FLESH: Tones = ['#7A4214', '#C08434', '#E2B060'];

const auberginePlank = (x: number, y: number, halfLength: number): Art => {
  const spine = place(bow(halfLength, seeded(x, y)(-5, 5)), [x, y]);
  return [
    solid(spindle(spine, 7), FLESH, {
      detail: line(place(spine, [0, 4]), '#3C1632', 8),
      gloss: 0.5,
      plump: 0.2,
    }),
  ];
};

const drip = (x: number, y: number): Art =>
  solid(place(points('-22,-2 0,-4 22,-2 20,3 8,4 6,15 -2,15 -4,4 -20,4'), [x, y]), MOZZARELLA, {
    gloss: 0.7,
    shadow: 0.2,
    plump: 0.4,
  });

const layers = (length: number): Art => [
  fill(`M0 0H${length}V72H0Z`, TOMATO_SAUCE[0]),
  [66, 48, 30, 12].map((y, course) => [
    bulge(stratum(length, y - 8, 2), TOMATO_SAUCE, 11),
    [0.2, 0.52, 0.82].map((share) => auberginePlank(length * share + (course % 2) * 4 - 2, y, length * 0.22)),
  ]),
  spots('0.24,21 0.7,39 0.34,56 0.8,4').map(([share, y]) => drip(length * share, y)),
];

export function parmigianaDiMelanzane(): string {
  const top = roughen(topOf(SLICE), 2.6, 10);
  const gratin = [
    mottle(top, TOMATO_SAUCE[0], { size: 6, streak: 1.6, opacity: 0.7 }),
    mottle(top, '#F2B04C', { size: 3, streak: 1.6, cover: 0.2 }),
    border(top, '#5A1C10', 6, 0.6),
  ];
  return onTable(
    'straw',
    tilted(
      246,
      linen([330, 130, 20], GLAZE.plum),
      plate(['lemons', GLAZE.white, GLAZE.blue], 196),
      sugo([200, 224, 132, 106]),
    ),
    portion(SLICE, 72, layers),
    solid(top, TOMATO_SAUCE, { detail: gratin, plump: 0.25, thickness: 3, gloss: 0.4 }),
    tilted(172, deal(spots('140,204,0 204,160,40 262,196,90 212,240,20'), meltedCheese(25, 0.9))),
    dust([200, 172, 80, 32], 190, '#FFFCF0', 1.5),
    sprig(basil, [200, 166, -84, 1.15]),
  );
}
