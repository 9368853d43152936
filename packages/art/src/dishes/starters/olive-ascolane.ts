import { crumbing, FRIED_CRUMBS } from '../../food/breads.ts';
import { GREEN_OLIVE } from '../../food/seasonings.ts';
import { lemonWedge } from '../../food/vegetables.ts';
import { blob, deal, dust, heap, ORIGIN, oval, type Part, piece, roughen, spots } from '../../kit/index.ts';
import { strawPaper } from '../../vessels/cookware.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const friedOlive: Part = (spot) =>
  piece(spot, roughen(oval(ORIGIN, 35, 28), 0.9, 3.5), FRIED_CRUMBS, {
    detail: crumbing([0, 0, 36, 29]),
    plump: 1.1,
    shadow: 0.45,
  });

const halvedOlive: Part = (spot) => [
  piece(spot, roughen(oval(ORIGIN, 36, 29), 0.9, 3.5), FRIED_CRUMBS, {
    detail: crumbing([0, 0, 36, 29]),
    thickness: 8,
    plump: 0,
  }),
  piece(spot, blob(ORIGIN, 31, 24, 0.03), GREEN_OLIVE, { shadow: 0, plump: 0, gloss: 0.4 }),
  piece(spot, roughen(oval(ORIGIN, 21, 15), 1, 5), ['#7A4A2C', '#B4805A', '#CCA078'], {
    detail: [dust([0, 0, 20, 14], 50, '#7A4A2C', 1.6, 0.7), dust([0, 0, 19, 14], 36, '#E6C8A0', 1.4)],
    shadow: 0,
    plump: 0,
  }),
];

export const oliveAscolane = (): string =>
  onTable(
    'teal',
    linen([310, 100, 20], GLAZE.red),
    plate(['flowers', GLAZE.blue]),
    strawPaper([200, 200, 18], 122),
    crumbing([200, 200, 110, 14, 40]),
    deal(heap([192, 176, 96, 82], 12, 1.04), friedOlive),
    deal(spots('168,160,30,1.08 222,176,-40,1.08'), friedOlive),
    lemonWedge([304, 244, -64, 1.25]),
    deal(spots('142,270,20,1.15 226,282,-24,1.15'), halvedOlive),
  );
