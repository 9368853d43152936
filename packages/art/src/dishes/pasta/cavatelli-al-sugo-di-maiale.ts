import { morsel } from '../../food/breads.ts';
import { browned, fibres, rib } from '../../food/meats.ts';
import { dab, sugo, TOMATO_SAUCE } from '../../food/sauces.ts';
import { gratedCheese } from '../../food/seasonings.ts';
import { cavatello, mound } from '../../food/short-pasta.ts';
import {
  box,
  deal,
  locate,
  ORIGIN,
  type Part,
  roughen,
  scatter,
  spots,
  type Tones,
} from '../../kit/index.ts';
import { bowl, GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const BRAISED_PORK: Tones = ['#561C0C', '#98401C', '#C8703A'];

const spareRib: Part = (spot) => [
  rib([...locate([-64, 0], spot), spot[2]], 132),
  browned(spot, roughen(box(ORIGIN, 47, 22, 9), 1.8), BRAISED_PORK, {
    detail: fibres([0, 0, 44, 18], 26, BRAISED_PORK),
    thickness: 6,
  }),
  dab(TOMATO_SAUCE, 12)(spot),
];

export const cavatelliAlSugoDiMaiale = (): string =>
  onTable(
    'olive',
    linen([300, 100, 18], GLAZE.red),
    bowl(
      ['dots', GLAZE.white, '#B9602F'],
      188,
      sugo([200, 202, 140], ['#86200E', '#B8381A', '#D85A2A']),
      mound(cavatello, ['#BC5A1C', '#F2B25E', '#FDDC9C'], 72, 124),
      deal(
        scatter([200, 200, 118], 26, 26),
        dab(TOMATO_SAUCE, 8),
        dab(TOMATO_SAUCE, 6),
        morsel(BRAISED_PORK, 7),
      ),
      deal(spots('204,146,-22 238,196,-38'), spareRib),
      gratedCheese([160, 240, 24]),
    ),
  );
