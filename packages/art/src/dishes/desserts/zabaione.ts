import { icingSugar, PASTRY } from '../../food/breads.ts';
import {
  arc,
  type Art,
  at,
  border,
  clip,
  deal,
  dust,
  fill,
  GLINT,
  glow,
  line,
  ORIGIN,
  oval,
  type Part,
  piece,
  points,
  ramp,
  SHADOW,
  soft,
  solid,
  spindle,
  spots,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { AMBER_WINE, tumbler } from '../../vessels/drinkware.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const FOAM: Tones = ['#DCA034', '#FAD874', '#FFF2BC'];
const CUP = 'M88 140C88 214 150 240 200 240C250 240 312 214 312 140Z';

const savoiardo: Part = (spot) =>
  piece(
    spot,
    points('-68,0 -62,-18 -30,-17 0,-14 30,-17 62,-18 68,0 62,18 30,17 0,14 -30,17 -62,18'),
    PASTRY,
    {
      detail: [glow(oval(ORIGIN, 64, 12), '#FFF0CC', 0.7), icingSugar([0, 0, 64, 14], 220)],
      thickness: 4,
    },
  );

function coupe(): Art {
  const folds = [78, 52, 26].map((radius) => {
    const fold = spindle(arc([196, 142], radius, radius * 3 - 190, radius * 3 + 40, 0.38), 2.6);
    return [fill(fold, FOAM[0], 0.55), at([-1, -3], fill(fold, GLINT, 0.75))];
  });
  return [
    glow(oval([216, 322], 92, 32), SHADOW, 0.35),
    fill(oval([200, 314], 62, 23), '#C8DCDC', 0.6),
    border(oval([200, 314], 62, 23), '#8CA8AC', 1.6),
    ramp('M180 236Q194 250 193 280T178 314Q200 322 222 314Q208 308 207 280T220 236Z', 'across', [
      '#9CB8BC',
      '#FFFFFF',
      '#8CA8AC',
    ]),
    fill(CUP, GLINT, 0.6),
    ramp('M93 146C96 210 152 233 200 233C248 233 304 210 307 146Z', 'across', [
      FOAM[1],
      FOAM[2],
      FOAM[1],
      FOAM[0],
    ]),
    dust([200, 204, 70, 20], 70, GLINT, 1.2, 0.6),
    border(oval([200, 140], 112, 47), GLINT, 1.8, 0.7),
    solid(oval([200, 144], 107, 42), FOAM, { detail: soft(0.8, folds), plump: 0.2, shadow: 0 }),
    clip('M200 0H400V150L272 150Q250 144 228 128Z', savoiardo([272, 104, -52, 0.95])),
    dust([200, 146, 98, 34], 220, GLINT, 1.3, 0.7),
    line(arc([200, 140], 112, 0, 180, 0.42), GLINT, 2.4, 0.9),
    line('M104 176Q116 208 146 222', '#FFFFFF', 4, 0.8),
  ];
}

export const zabaione = (): string =>
  onTable(
    'plum',
    tilted(
      296,
      linen([320, 150, 20], GLAZE.gold),
      at([200, 200, 0, 0.8], at([-200, -200], plate(['dots', GLAZE.plum], 208, 164))),
    ),
    tumbler([48, 150, 0, 0.9], AMBER_WINE),
    coupe(),
    deal(spots('292,318,-34,0.8 104,320,28,0.8'), savoiardo),
  );
