import { bed, pool } from '../../food/sauces.ts';
import { DARK_OLIVE, olive, pepper } from '../../food/seasonings.ts';
import {
  arc,
  at,
  blob,
  deal,
  dot,
  heap,
  line,
  ORIGIN,
  type Part,
  piece,
  ring,
  row,
  scatter,
  spindle,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const ORANGE: Tones = ['#D0600A', '#F8941E', '#FFBE4C'];
const BLOOD_ORANGE: Tones = ['#96161A', '#DC4224', '#F8842E'];
const FENNEL: Tones = ['#A4B870', '#F0F4D6', '#FFFFF6'];

const orangeWheel =
  (tones: Tones): Part =>
  (spot) => {
    const segments = ring([0, 0, 38], 10).map(([x, y, degrees = 0]) => [
      line([ORIGIN, [x, y]], '#FFE2AC', 1.2, 0.9),
      at([0, 0, degrees + 18], line('M13 0h8M22 -4l7 -1M23 3l7 1', tones[2], 1.4, 0.8)),
    ]);
    return piece(spot, blob(ORIGIN, 37, 36, 0.03, 10), tones, {
      detail: [segments, dot(ORIGIN, 3.4, '#FFF0D0')],
      thickness: 4,
      plump: 0.15,
      gloss: 0.7,
    });
  };

/** A shaving across the bulb falls into nested crescents. */
const fennelShaving: Part = (spot) =>
  [26, 18].map((radius) =>
    piece(spot, spindle(arc([0, 12], radius, 175, 365, 1.15), 4), FENNEL, { plump: 0.3, shadow: 0.25 }),
  );

const frond: Part = (spot) =>
  at(
    spot,
    line('M-18 0H18', '#4E8A2E', 1.1),
    row([-12, 0, 0, 1.1], [14, 0, 0, 0.6], 5).map((joint) =>
      at(joint, line('M9 -11L0 0L9 11M4 -5l8 -1M4 5l8 1', '#3E7C28', 1)),
    ),
  );

export const insalataFinocchiArance = (): string =>
  onTable(
    'navy',
    linen([90, 96, 26], GLAZE.gold),
    plate(['scallops', GLAZE.white, GLAZE.green]),
    pool([200, 202, 134], ['#E0B43C', '#F4D878', '#FAE8A8']),
    deal(ring([200, 198, 102], 12), orangeWheel(ORANGE), orangeWheel(BLOOD_ORANGE)),
    bed([200, 198, 62], '#BCC888'),
    deal(heap([200, 197, 70], 34), fennelShaving),
    deal(heap([200, 198, 108], 8, 1.05), olive(DARK_OLIVE)),
    deal(scatter([200, 198, 92], 8, 42), frond),
    pepper([200, 200, 124], 60, 1.2),
  );
