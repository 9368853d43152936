import { morsel } from '../../food/breads.ts';
import { bulge, type Corners, portion, stratum, topOf } from '../../food/portions.ts';
import { RAGU, sugo } from '../../food/sauces.ts';
import {
  type Art,
  border,
  deal,
  dust,
  fill,
  jitter,
  mottle,
  roughen,
  row,
  scatter,
  sleeve,
  solid,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { RED_WINE, tumbler } from '../../vessels/drinkware.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { gingham, onTable } from '../../vessels/table.ts';

const SLICE: Corners = { left: [72, 162], front: [190, 226], right: [330, 168], back: [212, 112] };
const SPINACH_PASTA: Tones = ['#46601E', '#7A9838', '#A8BE62'];
const BESCIAMELLA: Tones = ['#E0BE7C', '#FBEDC4', '#FFFAE8'];

const layers = (length: number): Art => [
  fill(`M0 0H${length}V84H0Z`, RAGU[0]),
  [80, 60, 40, 20].map((y) => [
    bulge(stratum(length, y + 3, 2), SPINACH_PASTA, 6),
    bulge(stratum(length, y - 6, 1.5), RAGU, 10),
    deal(
      jitter(
        row([3, y - 5], [length - 3, y - 5], 19).map(([x, top]) => [x, top]),
        2.6,
      ),
      morsel(RAGU, 4.4),
    ),
    fill(
      sleeve(stratum(length, y - 12, 1.6), (share) => 2.8 + 1.8 * Math.sin(share * 15 + y)),
      BESCIAMELLA[1],
    ),
  ]),
  bulge(stratum(length, 5, 1.5), SPINACH_PASTA, 6),
];

export function lasagneAllaBolognese(): string {
  const top = roughen(topOf(SLICE), 2.4, 10);
  const gratin = [
    mottle(top, '#C4501E', { size: 15, streak: 1.6, cover: 0.42, crisp: true, opacity: 0.9 }),
    mottle(top, '#E2A036', { size: 9, streak: 1.6, opacity: 0.9 }),
    mottle(top, '#7A3410', { size: 5, streak: 1.6, cover: 0.14 }),
    border(top, '#9A4A16', 6, 0.6),
  ];
  return onTable(
    'wine',
    tilted(
      250,
      gingham([70, 170, -16], GLAZE.green),
      plate(['flowers', GLAZE.red], 196),
      sugo([204, 226, 128, 104], RAGU),
    ),
    tumbler([345, 42], RED_WINE),
    portion(SLICE, 84, layers),
    solid(top, BESCIAMELLA, { detail: gratin, plump: 0.2, thickness: 3, side: '#B8702A' }),
    deal(scatter([200, 166, 84, 34], 20, 13), morsel(RAGU, 4)),
    dust([200, 164, 64, 28], 170, '#FFFCF0', 1.7),
  );
}
