import { almond } from '../../food/seasonings.ts';
import {
  border,
  deal,
  dust,
  fill,
  line,
  type Part,
  piece,
  place,
  points,
  roughen,
  seeded,
  type Spot,
  spots,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { AMBER_WINE, tumbler } from '../../vessels/drinkware.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const BISCUIT: Tones = ['#BC8436', '#F0CE84', '#FAE6B0'];
const CUT_FACE = points('-60,18 -60,18 -52,-6 -22,-22 22,-22 52,-6 60,18 60,18 0,20');

const cutAlmond: Part = (spot) => {
  const kernel = place(points('-11,0 -8,-6 2,-6 13,0 2,6 -8,6'), spot);
  return [fill(kernel, '#FFF6DC'), border(kernel, '#7C3C14', 1.8)];
};

const cantuccio: Part = (spot) => {
  const random = seeded(spot);
  const almonds = [-32, -2, 30].map((x): Spot => [
    x + random(-5, 5),
    random(-7, 9),
    random(0, 180),
    random(0.7, 1.1),
  ]);
  const detail = [
    dust([0, 0, 58, 22], 110, BISCUIT[0], 1.3, 0.55),
    deal(almonds, cutAlmond),
    line('M-60 18Q-52 -20 0 -22T60 18', '#A85A18', 8),
  ];
  return piece(spot, roughen(CUT_FACE, 0.7, 5), BISCUIT, {
    detail,
    thickness: 13,
    side: '#C07C2C',
    plump: 0.1,
    shadow: 0.42,
  });
};

export const cantucci = (): string =>
  onTable(
    'wine',
    tilted(244, linen([70, 130, -16], GLAZE.gold), plate(['diamonds', GLAZE.blue], 196, 204)),
    tumbler([322, 44, 0, 1.15], AMBER_WINE),
    dust([200, 270, 130, 60], 70, BISCUIT[0], 1.8),
    deal(
      spots(
        `146,172,-16,1.08 262,194,18,1.08 112,232,14,1.08 284,246,-14,1.08 196,206,-6,1.1
        150,278,10,1.1 240,276,-20,1.12`,
      ),
      cantuccio,
    ),
    deal(spots('204,326,10 176,324,-150 318,290,-50'), almond),
  );
