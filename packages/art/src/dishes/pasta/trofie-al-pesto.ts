import { dab, pool } from '../../food/sauces.ts';
import { basil, pineNut, sprig } from '../../food/seasonings.ts';
import { mound, trofia } from '../../food/short-pasta.ts';
import { deal, dust, scatter, type Tones } from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const PESTO: Tones = ['#35661C', '#5E962C', '#8CBA48'];

export const trofieAlPesto = (): string =>
  onTable(
    'rose',
    linen([80, 100, 24], GLAZE.green),
    plate(['waves', GLAZE.blue]),
    pool([200, 202, 124], ['#8CA42C', '#B4C654', '#CCD874']),
    mound(trofia, ['#5E8420', '#C4D06C', '#EEEEAC'], 150),
    deal(scatter([200, 200, 108], 34, 20), dab(PESTO, 6)),
    dust([200, 200, 128], 650, '#2F6418', 1.5, 0.85),
    dust([200, 200, 112], 160, '#FFF6D6', 1.2),
    deal(scatter([200, 200, 104], 15, 32, 1.2), pineNut),
    sprig(basil, [198, 196, -110, 1.15]),
  );
