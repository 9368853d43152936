import { guanciale } from '../../food/meats.ts';
import { dab, sugo, TOMATO_SAUCE } from '../../food/sauces.ts';
import { gratedCheese } from '../../food/seasonings.ts';
import { nest } from '../../food/strands.ts';
import { deal, heap, scatter } from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { gingham, onTable } from '../../vessels/table.ts';

export const amatriciana = (): string =>
  onTable(
    'straw',
    gingham([300, 110, 22], GLAZE.red),
    plate(['flowers', GLAZE.blue]),
    sugo([201, 202, 122]),
    nest({ tones: ['#B43C14', '#F49442', '#FFD694'], width: 5.4, abreast: 3, coating: '#D63818' }),
    deal(scatter([200, 200, 112], 22, 26), dab(TOMATO_SAUCE, 9)),
    deal(heap([200, 199, 110], 14, 1.2).slice(0, -1), guanciale),
    gratedCheese([196, 192, 32]),
  );
