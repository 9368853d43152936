import { bed, dab, PAN_JUICES, sugo, TOMATO_SAUCE } from '../../food/sauces.ts';
import { basil, caper, GREEN_OLIVE, olive, pineNut, sprig } from '../../food/seasonings.ts';
import { aubergineCube, celerySlice, onionSliver } from '../../food/vegetables.ts';
import { deal, heap, scatter } from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

export const caponata = (): string =>
  onTable(
    'ochre',
    linen([70, 80, 28], GLAZE.blue),
    plate(['scallops', GLAZE.white, GLAZE.blue]),
    sugo([200, 202, 130], ['#862410', '#BA4420', '#DC6C30']),
    bed([200, 200, 108], '#6A1E0E'),
    deal(heap([200, 198, 116], 46, 1.1), aubergineCube, aubergineCube, dab(TOMATO_SAUCE, 15)),
    deal(heap([200, 198, 108], 16), onionSliver(PAN_JUICES), dab(TOMATO_SAUCE)),
    deal(heap([198, 194, 88], 15, 1.15), aubergineCube),
    deal(heap([200, 198, 114], 23, 1.1), celerySlice, olive(GREEN_OLIVE)),
    deal(scatter([200, 198, 108], 26, 24), caper, pineNut),
    sprig(basil, [198, 194, -70, 1]),
  );
