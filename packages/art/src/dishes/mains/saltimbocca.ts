import { browned } from '../../food/meats.ts';
import { oilDrops, pool, sheen } from '../../food/sauces.ts';
import { pepper, sage } from '../../food/seasonings.ts';
import {
  type Art,
  at,
  bow,
  deal,
  fill,
  jitter,
  line,
  locate,
  mottle,
  piece,
  place,
  points,
  roughen,
  SHADOW,
  spindle,
  type Spot,
  spots,
  stretch,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const VEAL = points('-78,4 -66,-34 -20,-48 34,-44 76,-22 80,16 44,42 -10,46 -58,38');
const PROSCIUTTO: Tones = ['#8A3018', '#CC6446', '#E8946C'];

function escalope(spot: Spot): Art {
  const ham = roughen(stretch(jitter(VEAL, 7, spot), 0.92, 0.76), 2.6, 9);
  const marbling = [
    mottle(ham, PROSCIUTTO[0], { size: 4, streak: 5, opacity: 0.6 }),
    [-12, 4, 17].map((y) => fill(spindle(jitter(place(bow(62, 9), [0, y]), 2.4), 1.3), '#F6C89C', 0.55)),
    line(jitter(place(bow(70, 26), [0, -18]), 2), '#F2CC96', 8),
    sheen([0, 0, 55, 26], 8),
  ];
  return [
    browned(spot, roughen(jitter(VEAL, 7, spot), 1.4), ['#8A4614', '#D49A50', '#F2CE8A'], {
      thickness: 5,
      plump: 0.3,
    }),
    piece(spot, ham, PROSCIUTTO, { detail: marbling, plump: 0.2 }),
    sage([...locate([-34, 8], spot), (spot[2] ?? 0) - 12, 1.5]),
    at(
      spot,
      line('M-9 -31L-2 -8M3 9L11 35', SHADOW, 3, 0.3),
      line('M-11 -33L-4 -9M1 7L9 33', '#F0D49C', 2.8),
    ),
  ];
}

export const saltimbocca = (): string =>
  onTable(
    'navy',
    linen([320, 90, -24], GLAZE.gold),
    plate(['diamonds', GLAZE.green]),
    pool([200, 202, 134, 132], ['#D8A850', '#F0D08A', '#F8E4B0'], 0.1),
    oilDrops([200, 200, 130], 46, '#D89A30'),
    deal(spots('172,118,-18,1.08 232,196,-8,1.1 180,278,-14,1.08'), escalope),
    sage([78, 218, -50, 1]),
    sage([78, 218, -5, 0.85]),
    pepper([200, 200, 130], 70, 1.2),
  );
