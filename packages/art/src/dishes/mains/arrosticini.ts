import { oilDrops } from '../../food/sauces.ts';
import { chunk } from '../../food/vegetables.ts';
import {
  type Art,
  blob,
  box,
  deal,
  dust,
  glow,
  locate,
  type Part,
  piece,
  roughen,
  row,
  seeded,
  type Spot,
  times,
  type Tones,
} from '../../kit/index.ts';
import { board, strawPaper, WALNUT } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { gingham, onTable } from '../../vessels/table.ts';

const MUTTON: Tones = ['#4A1C0C', '#9A4E24', '#CC8446'];
const FAT: Tones = ['#A86420', '#EABC70', '#FAE2A8'];

const cube =
  (tones: Tones, length: number): Part =>
  (spot) =>
    piece(spot, roughen(chunk(spot, length, 12), 0.7, 4), tones, {
      detail: [
        glow(blob([0, seeded(spot)(-9, 9)], 11, 7), '#2C1006', 0.7),
        dust([0, 0, 10], 8, tones[2], 1.2),
      ],
      thickness: 4,
      gloss: 0.7,
      plump: 0.4,
    });

function skewer(spot: Spot): Art {
  const cubes = times(11, (index): Spot => [...locate([index * 18.5 - 64, 0], spot), spot[2]]);
  return [
    piece(spot, box([-10, 0], 160, 2.2, 1), ['#B08A4C', '#F0D8A4', '#FAECC8'], { plump: 0 }),
    deal(cubes, cube(MUTTON, 10), cube(MUTTON, 10), cube(FAT, 8.5), cube(MUTTON, 10), cube(MUTTON, 9.5)),
  ];
}

export const arrosticini = (): string =>
  onTable(
    'olive',
    gingham([96, 96, 12], GLAZE.red),
    board(box([200, 198, -8], 176, 164, 26), -8, WALNUT),
    strawPaper([204, 194, 6], 134),
    oilDrops([220, 170, 120], 40, '#C8862A', 1.6),
    deal(row([114, 146, -62], [262, 254, -44], 7), skewer),
    dust([220, 170, 110, 70, 40], 90, '#FFFFFF', 1.4),
  );
