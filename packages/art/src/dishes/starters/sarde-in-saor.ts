import { sardine } from '../../food/fish.ts';
import { bay, pineNut, raisin } from '../../food/seasonings.ts';
import {
  arc,
  at,
  border,
  box,
  CENTRE,
  deal,
  deepen,
  fill,
  heap,
  line,
  type Part,
  place,
  row,
  scatter,
  spindle,
  spots,
  type Tones,
} from '../../kit/index.ts';
import { bakingDish, BLUE_ENAMEL } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const SOFT_ONION: Tones = ['#B8863C', '#F8E8C0', '#FFFEF4'];

/** Half rings that have slumped together, still nested as they were cut. */
const onionRings =
  (tones: Tones): Part =>
  (spot) =>
    [30, 21].map((radius) => {
      const layer = place(spindle(arc([0, 14], radius, 170, 370, 0.85), 4.6), spot);
      return [
        fill(layer, tones[1], 0.7),
        border(layer, tones[0], 0.7, 0.7),
        at(spot, line(arc([0, 14], radius, 220, 290, 0.85), tones[2], 1.2, 0.9)),
      ];
    });

export const sardeInSaor = (): string =>
  onTable(
    'clay',
    linen([90, 90, 12], GLAZE.blue),
    bakingDish(
      BLUE_ENAMEL,
      -16,
      fill(box(CENTRE, 200, 200), '#D0A050'),
      deal(
        heap([200, 200, 192, 152, -16], 150, 1.1),
        onionRings(deepen(SOFT_ONION, 0.3)),
        onionRings(SOFT_ONION),
      ),
      row([82, 226], [318, 160], 6).map(([x, y], index) =>
        sardine([x, y + (index % 2 ? -6 : 14), index % 2 ? 76 : -104, 1.45]),
      ),
      deal(scatter([200, 200, 128, 16, -16], 8, 28, 0.9), onionRings(SOFT_ONION)),
      deal(scatter([200, 200, 148, 96, -16], 44, 22, 1.2), raisin, pineNut),
      deal(spots('166,204,-40,1.05 176,204,10,0.9'), bay),
    ),
  );
