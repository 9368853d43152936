import { bulge, cake, stratum } from '../../food/portions.ts';
import {
  type Art,
  blob,
  border,
  bow,
  fill,
  mottle,
  oval,
  place,
  roughen,
  scatter,
  type Shape,
  sleeve,
  solid,
  spots,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { board, WALNUT } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const CRUST: Tones = ['#A85A12', '#E8A836', '#F8D068'];
const HEIGHT = 24;

const moltenMiddle = (length: number): Art => [
  fill(`M0 0H${length}V${HEIGHT}H0Z`, CRUST[0]),
  bulge(stratum(length, 12, 1), ['#E8C060', '#FCE9A4', '#FFF9DC'], 17),
  scatter([length / 2, 12, length * 0.45, 4], 9, 12).map(([x, y]) =>
    fill(blob([x, y], 7, 2.6), '#E8BC54', 0.8),
  ),
];

const lacyCrust = (outline: Shape): Art =>
  solid(roughen(outline, 1.3, 12), CRUST, {
    detail: [
      mottle(outline, '#B45C12', { size: 20, streak: 1.7, cover: 0.5, opacity: 0.85 }),
      mottle(outline, '#FCE28C', { size: 2.2, streak: 1.7, cover: 0.16, opacity: 0.85 }),
      mottle(outline, '#70300A', { size: 2.6, streak: 1.7, cover: 0.08, opacity: 0.6 }),
      border(outline, '#8E440E', 5, 0.5),
    ],
    plump: 0.15,
    shadow: 0,
  });

const cheesePull = (spine: Shape): Art =>
  fill(
    sleeve(spine, (share) => 4.5 - 3.3 * Math.sin(share * Math.PI)),
    '#FDEDB0',
  );

export function frico(): string {
  const disc = { radius: 152, height: HEIGHT, crust: CRUST, cutFace: moltenMiddle, top: lacyCrust };
  return onTable(
    'cobalt',
    tilted(230, linen([80, 280, 24], GLAZE.red)),
    board(oval([200, 218], 194, 134), 8, WALNUT),
    cake({ ...disc, centre: [194, 178], span: [98, 392] }),
    spots('232,206 262,216 292,226').map(([x, y]) => cheesePull(place(bow(20, -6), [x - 4, y + 16, 100]))),
    cake({ ...disc, radius: 138, centre: [206, 230], span: [20, 70] }),
  );
}
