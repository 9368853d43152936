import { morsel } from '../../food/breads.ts';
import { dab, pool } from '../../food/sauces.ts';
import { pepper } from '../../food/seasonings.ts';
import { mound, penna } from '../../food/short-pasta.ts';
import {
  blob,
  border,
  deal,
  heap,
  mottle,
  type Part,
  roughen,
  scatter,
  solid,
  spots,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const SAUSAGE: Tones = ['#7A3E18', '#B87440', '#DEA870'];

const truffleShaving: Part = (spot) => {
  const outline = roughen(blob(spot, 21, 17), 0.9, 4);
  const detail = [
    mottle(outline, '#D8C4A4', { size: 1.5, cover: 0.24, crisp: true, opacity: 0.85 }),
    border(outline, '#18100C', 3.6),
  ];
  return solid(outline, ['#18100C', '#46342A', '#64503E'], { detail, plump: 0 });
};

export const pastaAllaNorcina = (): string =>
  onTable(
    'wine',
    linen([96, 296, 22], GLAZE.green),
    plate(['scallops', GLAZE.blue], 184),

    pool([200, 202, 134], ['#DCC89C', '#F6EACA', '#FFF9E6']),
    mound(penna, ['#D2A244', '#FCE6A0', '#FFF9DC'], 56, 112),
    deal(scatter([200, 200, 106], 14, 32), dab(['#E6D4A8', '#FBF2D8', '#FFFDF2'], 9)),
    deal(heap([200, 200, 114], 30), morsel(SAUSAGE, 9.5), morsel(SAUSAGE, 6.5)),
    deal(
      spots('140,150,0 262,166,50 232,268,90 138,244,20 184,188,70 214,196,140,1.1 194,214,10'),
      truffleShaving,
    ),
    pepper([200, 200, 126], 110),
  );
