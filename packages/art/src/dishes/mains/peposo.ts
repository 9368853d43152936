import { stewedChunk } from '../../food/meats.ts';
import { oilDrops, pool } from '../../food/sauces.ts';
import { garlicClove, pepper, peppercorn } from '../../food/seasonings.ts';
import { deal, heap, scatter, spots, type Tones } from '../../kit/index.ts';
import { pot, TERRACOTTA } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const WINE_SAUCE: Tones = ['#3C140A', '#682A14', '#984A20'];
const SHIN: Tones = ['#44180C', '#8E421E', '#C87A40'];

export const peposo = (): string =>
  onTable(
    'ochre',
    linen([90, 296, -20], GLAZE.red),
    pot(
      TERRACOTTA,
      TERRACOTTA,
      pool([200, 200, 158], WINE_SAUCE, 0.015),
      oilDrops([200, 200, 150], 80, '#C8702A'),
      deal(heap([200, 196, 126], 19, 1.08), stewedChunk(SHIN)),
      deal(spots('128,176,30,1.15 262,250,150,1.15 236,112,80,1.1'), garlicClove),
      deal(scatter([200, 200, 144], 60, 15, 1.15), peppercorn),
      pepper([200, 200, 130], 160),
    ),
  );
