import { toast } from '../../food/breads.ts';
import { oilDrops, outlineOf } from '../../food/sauces.ts';
import { basil, garlicClove } from '../../food/seasonings.ts';
import { cherryTomato, dice, TOMATO } from '../../food/vegetables.ts';
import {
  type Area,
  type Art,
  box,
  deal,
  dust,
  fill,
  GLINT,
  glow,
  heap,
  oval,
  type Spot,
  spots,
} from '../../kit/index.ts';
import { board, WALNUT } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

function bruschetta(spot: Spot): Art {
  const [x, y, degrees] = spot;
  const topping: Area = [x, y - 3, 72, 30, degrees];
  return [
    toast(spot, 92, 47),
    glow(oval(spot, 84, 42), '#DE8A1C', 0.8),
    fill(outlineOf(topping), '#A82A12'),
    deal(heap(topping, 34), dice(TOMATO, 9.5), dice(['#B42C16', '#EC5A38', '#FA9068'], 9)),
    deal(heap([x, y - 7, 48, 15, degrees], 9), dice(TOMATO, 9.5)),
    dust(topping, 14, GLINT, 1.3),
    basil([x - 2, y - 8, x + 130, 0.85]),
    basil([x - 2, y - 8, x + 10, 0.7]),
  ];
}

export const bruschettaAlPomodoro = (): string =>
  onTable(
    'cobalt',
    linen([330, 300, 18], GLAZE.red),
    board(box([200, 198, -14], 166, 168, 28), -14, WALNUT),
    oilDrops([200, 200, 160], 40),
    deal(spots('170,96,-18,1.08 232,192,-10,1.08 190,302,-17,1.08'), bruschetta),
    deal(spots('84,204,20,1.2 330,286,70,1.1'), cherryTomato),
    garlicClove([308, 82, 30, 1.15]),
    basil([84, 236, 130, 0.8]),
  );
