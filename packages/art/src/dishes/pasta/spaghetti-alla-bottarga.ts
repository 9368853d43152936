import { pool } from '../../food/sauces.ts';
import { parsley } from '../../food/seasonings.ts';
import { SPAGHETTI, twirl } from '../../food/strands.ts';
import {
  type Art,
  border,
  deal,
  dust,
  glow,
  line,
  mottle,
  oval,
  type Part,
  piece,
  points,
  roughen,
  type Spot,
  spots,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const ROE: Tones = ['#96400A', '#DC7C16', '#F8B23C'];

const roeSlice: Part = (spot) => {
  const outline = roughen(points('-22,2 -16,-8 4,-10 22,-5 20,6 -2,9'), 0.7, 4);
  const detail = [dust([0, 0, 19, 8], 70, '#FCD070', 0.7), border(outline, ROE[0], 3, 0.7)];
  return piece(spot, outline, ROE, { detail, plump: 0, shadow: 0.25 });
};

function wholeRoe(spot: Spot): Art {
  const lobes = points('-56,-2 -50,-16 -10,-27 40,-30 62,-16 54,0 20,0 56,2 62,18 38,30 -10,25 -50,13');
  const detail = [
    mottle(lobes, ROE[2], { size: 7, streak: 3, opacity: 0.5 }),
    line('M-50 -1Q0 2 52 1', '#64260A', 2, 0.7),
  ];
  return piece(spot, lobes, ['#7A300A', '#C26416', '#E48E2A'], {
    detail,
    thickness: 6,
    gloss: 0.6,
    plump: 0.4,
  });
}

export const spaghettiAllaBottarga = (): string =>
  onTable(
    'cobalt',
    tilted(200, linen([60, 120, 20], GLAZE.gold)),
    wholeRoe([98, 80, -14]),
    tilted(
      248,
      plate(['diamonds', GLAZE.red], 196),
      pool([200, 208, 136], ['#E2B850', '#F4D884', '#FAE8B0']),
      dust([200, 208, 146], 520, ROE[1], 1.6),
    ),
    twirl({ ...SPAGHETTI, coating: '#EEA42E' }, [200, 250], 108, 88),
    glow(oval([198, 168], 56, 30), ROE[1], 0.85),
    dust([198, 172, 52, 28], 320, ROE[0], 1.6),
    dust([197, 170, 54, 30], 800, '#F4A028', 1.9),
    dust([200, 232, 100, 64], 620, ROE[1], 1.5),
    deal(
      spots('178,162,-38 198,156,-12 218,166,24 112,292,16 262,306,-14 284,296,-26 304,282,-40'),
      roeSlice,
    ),
    parsley([200, 226, 98, 62], 36),
  );
