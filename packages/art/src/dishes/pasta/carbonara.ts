import { guanciale } from '../../food/meats.ts';
import { pool } from '../../food/sauces.ts';
import { gratedCheese, pepper } from '../../food/seasonings.ts';
import { nest, SPAGHETTI } from '../../food/strands.ts';
import { deal, heap } from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

export const carbonara = (): string =>
  onTable(
    'sage',
    linen([85, 297, -18], GLAZE.red),
    plate(['leaves', GLAZE.blue]),
    pool([202, 204, 138], ['#E8BC4C', '#F8DC86', '#FCE9A8']),
    nest({ ...SPAGHETTI, tones: ['#D4941F', '#F9D364', '#FFF6CC'], width: 5.2 }),
    deal(heap([200, 200, 116], 17, 1.08).slice(0, -1), guanciale),
    gratedCheese([195, 191, 28]),
    pepper([200, 198, 62], 70, 2),
    pepper([200, 200, 142], 130, 1.3),
  );
