import { dab, sugo, TOMATO_SAUCE } from '../../food/sauces.ts';
import { basil, sprig } from '../../food/seasonings.ts';
import { mound, rigatone } from '../../food/short-pasta.ts';
import { aubergineRound } from '../../food/vegetables.ts';
import { box, deal, jitter, ORIGIN, type Part, piece, ring, scatter } from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const ricottaSalata: Part = (spot) =>
  piece(spot, jitter(box(ORIGIN, 5.5, 1.6, 0.8), 1.1, spot), ['#DDD0B4', '#FFFDF4', '#FFFFFF'], {
    plump: 0,
    shadow: 0.22,
  });

export const pastaAllaNorma = (): string =>
  onTable(
    'teal',
    linen([90, 300, -26], GLAZE.gold),
    plate(['lemons', GLAZE.green]),
    sugo([200, 202, 124]),
    mound(rigatone, ['#B84616', '#F49A46', '#FDCC80'], 44),
    deal(scatter([200, 200, 108], 20, 28), dab(TOMATO_SAUCE, 10)),
    deal(ring([200, 198, 88, 88, 12], 6, 1.05), aubergineRound),
    deal([...scatter([200, 198, 104], 40, 12, 0.8), ...scatter([198, 195, 42], 190)], ricottaSalata),
    sprig(basil, [202, 190, -50, 0.85]),
  );
