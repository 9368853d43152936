import { browned, drumstick, fibres, thigh, twine } from '../../food/meats.ts';
import { oilDrops, pool } from '../../food/sauces.ts';
import { bay, DARK_OLIVE, olive, pineNut, rosemary } from '../../food/seasonings.ts';
import { chunk } from '../../food/vegetables.ts';
import { deal, type Part, roughen, scatter, spots, type Tones } from '../../kit/index.ts';
import { bakingDish, CREAMWARE } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const RABBIT: Tones = ['#96480E', '#E2A448', '#FAD888'];

/** A length of the saddle, tied to keep its shape. */
const saddle: Part = (spot) =>
  browned(spot, roughen(chunk(spot, 40, 28), 1.4), RABBIT, {
    detail: [fibres([0, 0, 36, 24], 16, RABBIT), twine('M-14 -34Q-20 0 -14 34'), twine('M14 -34Q8 0 14 34')],
    thickness: 7,
  });

export const coniglioAllaLigure = (): string =>
  onTable(
    'sky',
    linen([300, 310, 16], GLAZE.green),
    bakingDish(
      CREAMWARE,
      14,
      pool([200, 200, 250, 220, 14], ['#48220A', '#6E3A14', '#945620']),
      oilDrops([200, 200, 170, 130, 14], 90),
      deal(spots('124,128,14,1.28 276,272,194,1.28'), drumstick(RABBIT)),
      deal(spots('98,220,-30,1.1 302,182,60,1.1'), saddle),
      deal(spots('242,136,40,0.9 160,268,10,0.9'), thigh(RABBIT)),
      saddle([200, 198, 170, 1.05]),
      deal(
        scatter([200, 200, 150, 104, 14], 20, 36, 0.85),
        olive(DARK_OLIVE),
        olive(['#44300E', '#7C6424', '#B09C48']),
      ),
      deal(scatter([200, 200, 152, 110, 14], 36, 22, 1.1), pineNut),
      rosemary([196, 236, -18, 1.15]),
      bay([226, 166, -30]),
    ),
  );
