import { dab, meltedCheese, sugo, TOMATO_SAUCE } from '../../food/sauces.ts';
import { basil, sprig } from '../../food/seasonings.ts';
import { gnocco, SAUCED_PASTA } from '../../food/short-pasta.ts';
import { deal, dust, heap, scatter, spots } from '../../kit/index.ts';
import { pot, TERRACOTTA } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

export const gnocchiAllaSorrentina = (): string =>
  onTable(
    'sky',
    linen([300, 310, -20], GLAZE.gold),
    pot(
      TERRACOTTA,
      TERRACOTTA,
      sugo([200, 200, 162]),
      deal(heap([200, 200, 140], 50, 1.08), gnocco(SAUCED_PASTA), gnocco(['#C06A22', '#F4BE6A', '#FDE2A4'])),
      deal(scatter([200, 200, 138], 30, 30), dab(TOMATO_SAUCE, 10)),
      deal(heap([200, 200, 122], 9), meltedCheese(32, 0.9)),
      dust([200, 200, 130], 260, '#FFFCF0', 1.4),
      sprig(basil, [200, 198, -60, 1.1]),
      deal(spots('112,250,160,0.8 280,136,-20,0.75'), basil),
    ),
  );
