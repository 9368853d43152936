import { sugo, TOMATO_SAUCE } from '../../food/sauces.ts';
import { basil, parsley } from '../../food/seasonings.ts';
import {
  blob,
  border,
  deal,
  dust,
  mottle,
  type Part,
  ring,
  roughen,
  solid,
  type Tones,
} from '../../kit/index.ts';
import { BLUE_ENAMEL, CREAMWARE, pot } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const FRIED_CHEESE: Tones = ['#A05816', '#E2A446', '#F8D484'];

const pallotta: Part = (spot) => {
  const [x, y] = spot;
  const outline = roughen(blob(spot, 40, 36, 0.03), 0.9, 6);
  const detail = [
    dust([x, y, 36], 90, FRIED_CHEESE[0], 2.2, 0.4),
    dust([x, y, 34], 60, FRIED_CHEESE[2], 1.8),
    mottle(outline, '#DC4A1E', { size: 11, cover: 0.42, opacity: 0.8 }),
    border(roughen(outline, 5), TOMATO_SAUCE[1], 12, 0.75),
    parsley([x, y, 30], 7),
  ];
  return [
    solid(outline, FRIED_CHEESE, { detail, plump: 1, gloss: 0.7, shadow: 0.55 }),
    dust([x - 3, y - 5, 22], 44, '#FFFCF0', 1.4),
  ];
};

export const pallotteCacioEOva = (): string =>
  onTable(
    'straw',
    linen([96, 100, -24], GLAZE.blue),
    pot(
      BLUE_ENAMEL,
      CREAMWARE,
      sugo([200, 200, 152]),
      deal([...ring([199, 198, 102, 102, 10], 8), [199, 198, 0]], pallotta),
      ring([199, 198, 46, 46, 30], 3).map(([x, y, degrees = 0]) => basil([x, y, degrees + 60, 0.85])),
    ),
  );
