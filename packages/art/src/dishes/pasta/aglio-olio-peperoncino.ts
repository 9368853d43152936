import { oilDrops, pool } from '../../food/sauces.ts';
import { chilli, chilliRing, garlicSlice, parsley } from '../../food/seasonings.ts';
import { nest } from '../../food/strands.ts';
import { deal, heap, scatter, spots } from '../../kit/index.ts';
import { IRON, pan } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

export const aglioOlioPeperoncino = (): string =>
  onTable(
    'olive',
    linen([90, 300, 14], GLAZE.red),
    pan(
      IRON,
      IRON,
      pool([200, 202, 142], ['#5E4A1A', '#8C6E1E', '#B8962C']),
      oilDrops([200, 200, 150], 70, '#E2BE3A'),
      nest({ tones: ['#C88E22', '#F6D470', '#FFF8D6'], width: 4.6, abreast: 3 }, 130),
      deal(heap([200, 200, 124], 20, 1.15), garlicSlice),
      deal(scatter([200, 200, 126], 26, 24, 1.1), chilliRing),
      parsley([200, 200, 132], 130),
      deal(spots('196,178,-32,1.2 208,210,8,1.05'), chilli),
    ),
  );
