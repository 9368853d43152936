import { fibres, searing, twine } from '../../food/meats.ts';
import { pool, sheen } from '../../food/sauces.ts';
import { bay, rosemary } from '../../food/seasonings.ts';
import {
  border,
  deal,
  line,
  type Part,
  piece,
  points,
  roughen,
  solid,
  spots,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { RED_WINE, tumbler } from '../../vessels/drinkware.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const BAROLO_SAUCE: Tones = ['#32100C', '#5A2218', '#8A4228'];
const CRUST: Tones = ['#42160A', '#80381A', '#B46A34'];
const BEEF: Tones = ['#6C3018', '#B46E44', '#D89A68'];
const FACE = points('-56,8 -50,-32 -12,-50 36,-44 58,-10 54,32 10,46 -40,42');

const slice: Part = (spot) =>
  piece(spot, roughen(FACE, 1.1), BEEF, {
    detail: [
      fibres([0, 0, 52, 42], 46, BEEF),
      line('M-30 12Q0 -10 32 2', '#D8A868', 2.4, 0.7),
      border(roughen(FACE, 1.6), CRUST[1], 9),
    ],
    thickness: 9,
    side: CRUST[1],
    plump: 0.15,
    shadow: 0.5,
  });

export function brasatoAlBarolo(): string {
  const joint = roughen(points('50,206 58,152 108,126 180,140 216,190 190,252 120,258 66,244'), 1.2);
  return onTable(
    'sage',
    tilted(
      244,
      linen([70, 130, 16], GLAZE.plum),
      plate(['scallops', GLAZE.plum], 198, 204),
      pool([200, 216, 142, 132], BAROLO_SAUCE),
    ),
    tumbler([330, 36], RED_WINE),
    solid(joint, CRUST, {
      detail: [searing(joint, CRUST), sheen([106, 160, 44, 22], 12)],
      plump: 1,
      gloss: 0.6,
    }),
    twine('M110 131C72 150 70 214 90 249'),
    twine('M146 133C104 156 102 218 122 255'),
    deal(spots('180,192,-8,1.06 216,208,6,1.02 250,228,18 276,256,30,0.98'), slice),
    sheen([200, 296, 100, 26], 16, 0.5),
    rosemary([136, 290, 14, 1.05]),
    bay([180, 306, -8, 0.85]),
  );
}
