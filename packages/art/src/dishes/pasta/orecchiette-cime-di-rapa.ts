import { pool } from '../../food/sauces.ts';
import { chilliRing } from '../../food/seasonings.ts';
import { mound, orecchietta, SEMOLA } from '../../food/short-pasta.ts';
import { CELERY, wiltedLeaf } from '../../food/vegetables.ts';
import {
  blob,
  bow,
  deal,
  dust,
  heap,
  ORIGIN,
  type Part,
  piece,
  place,
  roughen,
  scatter,
  sleeve,
  type Tones,
} from '../../kit/index.ts';
import { bowl, GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const CIME: Tones = ['#1E4418', '#3C7028', '#7AA646'];

const floret: Part = (spot) => [
  piece(
    spot,
    sleeve(place(bow(12, 4), [-14, 0]), () => 2.6),
    CELERY,
  ),
  piece(spot, roughen(blob(ORIGIN, 12, 15, 0.2), 1.6, 3), CIME, {
    detail: [dust([0, 0, 12, 15], 60, CIME[0], 1.4), dust([0, 0, 11, 14], 60, '#9CC454', 1.4)],
  }),
];

export const orecchietteCimeDiRapa = (): string =>
  onTable(
    'clay',
    linen([310, 96, -20], GLAZE.green),
    bowl(
      ['flowers', GLAZE.blue, '#F6E8C4'],
      188,
      pool([200, 202, 130], ['#CCB448', '#E6D47C', '#F0E4A0']),
      mound(orecchietta, SEMOLA, 66, 122),
      deal(heap([200, 200, 120], 19, 1.1), wiltedLeaf(CIME)),
      deal(heap([199, 198, 96], 12, 1.08), orecchietta(SEMOLA)),
      deal(heap([200, 200, 104], 8, 1.05), floret),
      dust([200, 200, 124], 150, CIME[1], 1.8),
      deal(scatter([200, 200, 104], 8, 40), chilliRing),
    ),
  );
