import { fibres } from '../../food/meats.ts';
import { caper } from '../../food/seasonings.ts';
import {
  arc,
  at,
  blob,
  border,
  deal,
  dust,
  fill,
  GLINT,
  glow,
  heap,
  jitter,
  ORIGIN,
  oval,
  type Part,
  piece,
  ring,
  roughen,
  solid,
  spindle,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const TUNA_SAUCE: Tones = ['#C8A468', '#EAD2A0', '#F8EAC6'];

const vealSlice: Part = (spot) => {
  const outline = roughen(jitter(blob(ORIGIN, 46, 46, 0.05), 5, spot), 1.4, 9);
  const detail = [
    glow(oval(ORIGIN, 42, 40), '#DE8676', 0.85),
    fibres([0, 0, 40, 30], 22, ['#D88C80', '#E8B4A0', '#F6C8B8']),
    border(outline, '#B08462', 5, 0.85),
  ];
  return piece(spot, outline, ['#A87858', '#E8BCA4', '#F2CCB8'], { detail, plump: 0.1, shadow: 0.28 });
};

export const vitelloTonnato = (): string =>
  onTable(
    'forest',
    linen([310, 90, 24], GLAZE.red),
    plate(['scallops', GLAZE.plum]),
    deal(ring([200, 199, 102, 102, 8], 14), vealSlice),
    solid(blob([199, 198], 86, 84, 0.13, 20), TUNA_SAUCE, {
      detail: [
        dust([200, 200, 90], 320, TUNA_SAUCE[0], 0.9, 0.5),
        [22, 42, 62].map((radius) => {
          const swirl = spindle(arc([199, 198], radius, radius * 7, radius * 7 + 230), 2.6);
          return [fill(swirl, TUNA_SAUCE[0], 0.5), at([-1.5, -2.5], fill(swirl, GLINT, 0.6))];
        }),
      ],
      plump: 0.5,
      gloss: 0.7,
    }),
    deal([...heap([199, 198, 70], 13, 1.3), ...ring([200, 199, 118, 118, 24], 5, 1.2)], caper),
  );
