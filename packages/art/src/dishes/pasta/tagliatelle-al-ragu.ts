import { morsel } from '../../food/breads.ts';
import { dab, RAGU } from '../../food/sauces.ts';
import { gratedCheese } from '../../food/seasonings.ts';
import { nest } from '../../food/strands.ts';
import { CARROT, dice } from '../../food/vegetables.ts';
import { deal, heap, scatter, type Tones } from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const MINCE: Tones = ['#54200E', '#8E4220', '#BA6E3C'];

export const tagliatelleAlRagu = (): string =>
  onTable(
    'cobalt',
    linen([310, 300, 30], GLAZE.gold),
    plate(['scallops', GLAZE.green]),
    nest({ tones: ['#BE7A1A', '#F4C452', '#FFEAA0'], width: 13, abreast: 2, coating: '#D2782A' }, 134),
    deal(scatter([200, 200, 122], 120, 11), morsel(MINCE, 3.6), dab(RAGU, 7), morsel(RAGU, 4), dab(RAGU, 4)),
    deal(heap([198, 196, 54], 40), dab(RAGU, 13)),
    deal(scatter([198, 195, 64], 230, 5), morsel(MINCE, 4), morsel(RAGU, 6), dab(RAGU, 5), morsel(RAGU, 3.5)),
    deal(scatter([198, 196, 76], 22, 15), dice(CARROT, 2.6), dice(CARROT, 2.2)),
    gratedCheese([194, 188, 17]),
  );
