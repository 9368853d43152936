import { dab, sugo, TOMATO_SAUCE } from '../../food/sauces.ts';
import { garlicClove, pepper, sage, sprig } from '../../food/seasonings.ts';
import { type PastaShape } from '../../food/short-pasta.ts';
import { deal, heap, piece, points, scatter, spots, type Tones } from '../../kit/index.ts';
import { pot, TERRACOTTA } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const CANNELLINI: Tones = ['#C8803E', '#F6D8A8', '#FFF2D8'];

const bean: PastaShape = (tones) => (spot) =>
  piece(spot, points('-15,-1 -11,-8 0,-5 11,-8 15,-1 11,7 0,9 -11,7'), tones, { gloss: 0.8, plump: 0.8 });

export const fagioliAllUccelletto = (): string =>
  onTable(
    'forest',
    linen([96, 300, 22], GLAZE.red),
    pot(
      TERRACOTTA,
      TERRACOTTA,
      sugo([200, 200, 164], ['#A83414', '#D85626', '#EE803E']),
      deal(heap([200, 200, 146], 150), bean(['#B84A1C', '#EC9A5A', '#F8C08C'])),
      deal(scatter([200, 200, 140], 44, 24), dab(TOMATO_SAUCE, 10)),
      deal(scatter([198, 198, 132], 100, 21, 1.05), bean(CANNELLINI)),
      deal(spots('140,250,20,1.2 268,160,120,1.2'), garlicClove),
      sprig(sage, [198, 198, -66, 1.2]),
      pepper([200, 200, 130], 70),
    ),
  );
