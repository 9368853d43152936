import { crumbing, FRIED_CRUMBS } from '../../food/breads.ts';
import { rib } from '../../food/meats.ts';
import { pool } from '../../food/sauces.ts';
import { lemonWedge } from '../../food/vegetables.ts';
import { dust, line, mottle, points, roughen, solid } from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

export function costolettaAllaMilanese(): string {
  const chop = roughen(
    points('70,220 76,146 132,102 206,104 262,124 290,118 300,142 282,190 272,254 212,304 124,296'),
    1.6,
    5,
  );
  const detail = [
    mottle(chop, '#B4600E', { size: 20, cover: 0.42, opacity: 0.75 }),
    line('M110 180Q170 150 240 176M104 232Q180 200 252 226', FRIED_CRUMBS[0], 7, 0.14),
    crumbing([180, 204, 126, 110]),
  ];
  return onTable(
    'forest',
    linen([90, 300, 24], GLAZE.red),
    plate(['dots', GLAZE.red]),
    pool([196, 216, 122, 108], ['#E2BC58', '#F6DC8C', '#FAEAB4'], 0.12),
    rib([274, 142, -42, 1.75], 62),
    solid(chop, ['#9A520E', '#E6A232', '#F8CC62'], { detail, thickness: 13, side: '#B0681A', plump: 0.6 }),
    dust([176, 196, 70, 60], 26, '#FFFFFF', 2),
    lemonWedge([292, 276, -52, 1.3]),
  );
}
