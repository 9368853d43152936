import { pool } from '../../food/sauces.ts';
import { gratedCheese, pepper, peppercorn } from '../../food/seasonings.ts';
import { type Strand, twirl } from '../../food/strands.ts';
import {
  type Art,
  bevel,
  deal,
  dust,
  line,
  piece,
  points,
  scatter,
  type Spot,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { onTable } from '../../vessels/table.ts';

const TONNARELLI: Strand = { tones: ['#CC9E44', '#FAE4A2', '#FFFCEA'], width: 6.4, abreast: 3 };
const PECORINO: Tones = ['#CDBA8A', '#F6EED4', '#FFFCF0'];

const pecorinoWedge = (spot: Spot): Art => [
  piece(spot, bevel(points('-52,12 28,-26 46,-8 48,18'), 2), PECORINO, {
    detail: [dust([10, 0, 40, 18], 50, PECORINO[0], 1.4, 0.6), line('M28 -27Q52 -10 49 20', '#2B2420', 7)],
    thickness: 28,
    side: '#EADCB4',
    plump: 0,
  }),
];

export const cacioEPepe = (): string =>
  onTable(
    'sage',
    pecorinoWedge([322, 62, -4, 1.05]),
    deal(scatter([70, 98, 40, 20], 11, 11, 1.1), peppercorn),
    tilted(
      246,
      plate(['waves', GLAZE.white, GLAZE.red], 196),
      pool([200, 208, 140], ['#E2CC92', '#F8ECC4', '#FFF9E2']),
      pepper([200, 206, 146], 260, 1.7),
    ),
    twirl(TONNARELLI, [200, 250], 112, 92),
    gratedCheese([198, 154, 34, 17]),
    pepper([198, 168, 52, 34], 110, 2.3),
    pepper([200, 234, 104, 66], 260, 1.8),
  );
