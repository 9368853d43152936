import { BROTH, oilDrops, pool } from '../../food/sauces.ts';
import { parsley } from '../../food/seasonings.ts';
import { chunk, GREEN_PEPPER } from '../../food/vegetables.ts';
import {
  border,
  box,
  cycle,
  deal,
  fill,
  heap,
  ORIGIN,
  oval,
  type Part,
  piece,
  place,
  ring,
  roughen,
  scatter,
  type Tones,
} from '../../kit/index.ts';
import { bowl, GLAZE } from '../../vessels/maiolica.ts';
import { gingham, onTable } from '../../vessels/table.ts';

const SPECK: Tones = ['#7C2418', '#B84A38', '#DA7A60'];

const dumpling: Part = (spot) => {
  const outline = roughen(oval(ORIGIN, 56), 1.5, 9);
  const detail = [
    heap([0, 0, 56], 44).map((cube, index) => [
      fill(place(chunk(cube, 8), cube), cycle(['#FAEAC0', '#DDB468', '#F2DA9E', '#FAEAC0'], index), 0.75),
      border(place(chunk(cube, 8), cube), '#B98A40', 0.7, 0.3),
    ]),
    scatter([0, 0, 52], 20, 15).map((bit) => piece(bit, chunk(bit, 4.6, 3.2), SPECK, { shadow: 0.1 })),
    parsley([0, 0, 52], 34),
  ];
  return [
    border(oval(spot, 61), BROTH[2], 2.4, 0.8),
    piece(spot, outline, ['#A87630', '#EBCF90', '#FBEEC8'], { detail, plump: 1.2, shadow: 0.45 }),
  ];
};

const chive: Part = (spot) =>
  piece(spot, box(ORIGIN, 4.4, 1.9, 0.7), GREEN_PEPPER, { plump: 0, shadow: 0.2 });

export const canederliAlloSpeck = (): string =>
  onTable(
    'sky',
    gingham([310, 300, 16], GLAZE.blue),
    bowl(
      ['flowers', GLAZE.red],
      188,
      pool([200, 201, 148], ['#96560E', '#C88626', '#E0AA48'], 0),
      oilDrops([200, 200, 140], 110, '#F6D060'),
      deal(ring([199, 198, 68, 68, -105], 3), dumpling),
      deal(scatter([200, 200, 134], 70, 9), chive),
    ),
  );
