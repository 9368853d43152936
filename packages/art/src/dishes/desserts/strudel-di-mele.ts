import { icingSugar, PASTRY } from '../../food/breads.ts';
import { pineNut, raisin } from '../../food/seasonings.ts';
import { dice } from '../../food/vegetables.ts';
import {
  type Art,
  border,
  bow,
  box,
  deal,
  fill,
  glow,
  heap,
  line,
  mottle,
  ORIGIN,
  oval,
  type Part,
  piece,
  place,
  points,
  polar,
  roughen,
  row,
  scatter,
  solid,
  spindle,
  type Spot,
  spots,
  tilted,
  times,
  type Tones,
} from '../../kit/index.ts';
import { board, WALNUT } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { gingham, onTable } from '../../vessels/table.ts';

const APPLE: Tones = ['#B87420', '#EEC264', '#FCE6A4'];
const CROSS_SECTION = points('-58,22 -54,-18 -24,-42 24,-42 54,-18 58,22 40,38 -40,38');

function cutFace(spot: Spot, thickness: number): Art {
  const turn = times(30, (step) => polar([0, 2], 48 - step * 1.25, 120 + step * 20, 0.7));
  const filling = [
    fill(CROSS_SECTION, '#96521C'),
    deal(heap([0, 0, 48, 34], 30), dice(APPLE, 7.5)),
    line(turn, PASTRY[0], 4),
    line(turn, '#FAE6B4', 2.4),
    deal(scatter([0, 0, 42, 28, thickness], 10, 15, 0.85), raisin, raisin, pineNut),
    border(CROSS_SECTION, '#FAE2A8', 10),
    border(CROSS_SECTION, PASTRY[0], 4),
  ];
  return piece(spot, CROSS_SECTION, PASTRY, { detail: filling, thickness, side: '#CC8A34', plump: 0 });
}

const cinnamon: Part = (spot) =>
  piece(spot, box(ORIGIN, 40, 5.5, 2), ['#5A260C', '#96501E', '#BC7438'], {
    detail: line('M-40 0Q0 2 40 -1', '#4A1E0A', 1.4),
  });

export function strudelDiMele(): string {
  const roll = roughen(
    points('100,206 112,170 170,138 270,88 326,84 362,116 364,158 330,182 200,254 130,250'),
    0.9,
    10,
  );
  const crust = [
    mottle(roll, '#B8661A', { size: 12, opacity: 0.7 }),
    row([196, 160], [306, 108], 5).map((spot) =>
      fill(place(spindle(bow(26, 9), 3.2), [spot[0], spot[1], 42]), '#7C3C10', 0.85),
    ),
    glow(oval([244, 128, -26], 112, 30), '#FFFCF4', 0.85),
    icingSugar([244, 134, 108, 32, -26], 1500),
  ];
  return onTable(
    'cobalt',
    tilted(250, gingham([320, 290, 20], GLAZE.red)),
    board(box([200, 208, -12], 186, 132, 34), -12, WALNUT),
    icingSugar([210, 210, 170, 110, -12], 700),
    solid(roll, PASTRY, { detail: crust, plump: 1.1, shadow: 0.5 }),
    cutFace([154, 210, 6, 1.08], 0),
    cutFace([110, 288, -8, 1.02], 15),
    cutFace([238, 274, -14, 1.02], 14),
    deal(spots('334,226,-52 346,238,-66'), cinnamon),
  );
}
