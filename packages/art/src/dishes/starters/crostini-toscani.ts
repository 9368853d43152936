import { toast } from '../../food/breads.ts';
import { dab } from '../../food/sauces.ts';
import { caper, sage } from '../../food/seasonings.ts';
import {
  type Area,
  type Art,
  blob,
  box,
  deal,
  dust,
  oval,
  ring,
  roughen,
  scatter,
  solid,
  type Spot,
  spots,
  type Tones,
} from '../../kit/index.ts';
import { board, WALNUT } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { gingham, onTable } from '../../vessels/table.ts';

const LIVER: Tones = ['#6A3818', '#A86A38', '#D09A5C'];

function crostino(spot: Spot): Art {
  const [x, y, degrees] = spot;
  const spread: Area = [x, y - 3, 38, 25, degrees];
  return [
    toast(spot, 56, 42),
    solid(roughen(blob([x, y - 2, degrees], 44, 30), 2.2, 5), LIVER, { plump: 0.9 }),
    deal(scatter(spread, 46, 6), dab(LIVER, 7), dab(LIVER, 4)),
    dust(spread, 14, '#6C7A2C', 2),
    deal(ring([x, y - 6, 7, 6, x], 3, 1.05), caper),
  ];
}

export const crostiniToscani = (): string =>
  onTable(
    'straw',
    gingham([310, 300, -18], GLAZE.red),
    board(box([340, 60, -45], 70, 22, 12), -45, WALNUT),
    board(oval([198, 200], 180), -45, WALNUT),
    deal(
      ring([198, 196, 114, 114, -80], 6).map(([x, y, degrees = 0]) => [x, y, degrees + 62, 1.04]),
      crostino,
    ),
    crostino([198, 196, -20]),
    deal(spots('150,150,-140,0.7 246,244,40,0.7'), sage),
  );
