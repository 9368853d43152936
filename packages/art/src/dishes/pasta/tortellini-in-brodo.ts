import { oilDrops, pool } from '../../food/sauces.ts';
import { EGG_PASTA, tortellino } from '../../food/short-pasta.ts';
import { deal, fill, heap, oval } from '../../kit/index.ts';
import { bowl, GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

export const tortelliniInBrodo = (): string =>
  onTable(
    'tomato',
    linen([90, 290, -24], GLAZE.blue),
    bowl(
      ['dots', GLAZE.blue],
      186,
      pool([200, 201, 146], ['#96560E', '#C88622', '#E2AC44'], 0),
      deal(heap([200, 200, 122], 15), tortellino(EGG_PASTA)),
      fill(oval([200, 201], 145), '#CC8C26', 0.7),
      oilDrops([200, 200, 138], 90, '#F8D868'),
      deal(heap([200, 200, 122], 23, 1.08), tortellino(['#BC7C1A', '#F8D872', '#FFF4C0'])),
    ),
  );
