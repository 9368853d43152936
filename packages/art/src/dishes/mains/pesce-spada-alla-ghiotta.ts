import { dab, sugo, TOMATO_SAUCE } from '../../food/sauces.ts';
import { caper, GREEN_OLIVE, olive, parsley } from '../../food/seasonings.ts';
import { dice, onionSliver, TOMATO } from '../../food/vegetables.ts';
import {
  arc,
  type Art,
  deal,
  fill,
  heap,
  line,
  mottle,
  piece,
  points,
  scatter,
  type Spot,
  spots,
  type Tones,
} from '../../kit/index.ts';
import { pan, STEEL } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const SWORDFISH: Tones = ['#B88C54', '#F0DCB8', '#FDF4E0'];
const STEAK = points('-84,6 -70,-34 -10,-50 56,-42 88,-6 72,34 20,44 0,34 -22,46 -68,38');

function steak(spot: Spot): Art {
  const whorls = [-38, 40].map((x) =>
    [16, 26, 36].map((radius) => line(arc([x, 0], radius, 200 + x, 370 + x, 0.85), SWORDFISH[0], 1.1, 0.55)),
  );
  const detail = [
    mottle(STEAK, '#DC9A3C', { size: 12, cover: 0.5, opacity: 0.7 }),
    whorls,
    fill(points('0,-6 16,-26 8,0 14,22 0,8 -14,22 -8,0 -16,-26'), '#A87458', 0.65),
    line('M-84 0Q-72 -42 -10 -48T88 -8', '#5C5C64', 7),
  ];
  return piece(spot, STEAK, SWORDFISH, {
    detail,
    thickness: 10,
    side: '#D8B47C',
    plump: 0.2,
    gloss: 0.6,
    shadow: 0.45,
  });
}

export const pesceSpadaAllaGhiotta = (): string =>
  onTable(
    'navy',
    linen([90, 290, 18], GLAZE.blue),
    pan(
      STEEL,
      STEEL,
      sugo([200, 200, 158]),
      deal(scatter([200, 200, 140], 22, 30, 0.8), onionSliver(['#A84438', '#E08A6C', '#F6BC9C'])),
      deal(spots('184,136,-18,1.12 214,250,-10,1.12'), steak),
      deal(
        [...heap([196, 140, 36, 20, 60], 9), ...heap([204, 254, 38, 20, 60], 9)],
        dab(TOMATO_SAUCE, 13),
        dice(TOMATO, 7),
      ),
      deal(
        spots(
          `84,214,20,1.2 106,246,100,1.2 312,176,60,1.2 292,196,150,1.2 130,310,30,1.2
          194,130,40,1.2 206,258,120,1.2 228,322,10,1.2 280,88,70,1.2 176,196,0,1.2`,
        ),
        olive(GREEN_OLIVE),
      ),
      deal(scatter([200, 200, 142], 24, 34, 1.1), caper),
      parsley([200, 200, 134], 70),
    ),
  );
