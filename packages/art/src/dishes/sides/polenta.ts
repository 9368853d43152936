import { POLENTA } from '../../food/breads.ts';
import { dab, sheen } from '../../food/sauces.ts';
import {
  type Art,
  at,
  bow,
  fill,
  GLINT,
  jitter,
  line,
  mottle,
  oval,
  place,
  points,
  roughen,
  soft,
  solid,
  spindle,
  spots,
  tilted,
} from '../../kit/index.ts';
import { board, spoon, WALNUT, WOOD } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const DOME = points('52,236 62,176 116,120 196,104 276,120 330,176 340,236 296,282 196,302 96,282');

const steam = (x: number): Art => line(`M${x} 104c-18 -18 16 -30 0 -48s10 -26 4 -36`, GLINT, 7, 0.4);

export function polenta(): string {
  const folds = spots('190,150,-4,0.7 168,182,8,1 232,206,-10,1.1 160,238,14,0.9 250,252,-14,0.7').map(
    (spot) => {
      const fold = place(spindle(jitter(bow(64, -20), 1.5), 3.6), spot);
      return [fill(fold, POLENTA[0], 0.6), at([-1, -6], fill(fold, '#FFF0A8', 0.8))];
    },
  );
  const detail = [
    soft(1.3, folds),
    mottle(DOME, POLENTA[0], { size: 1.1, cover: 0.3, opacity: 0.3 }),
    mottle(DOME, '#FFF4BC', { size: 0.9, cover: 0.22, opacity: 0.45 }),
    sheen([160, 170, 76, 40], 14),
  ];
  return onTable(
    'plum',
    tilted(250, linen([320, 130, 22], GLAZE.red)),
    board(oval([200, 246], 190, 122), -6, WALNUT),
    solid(roughen(DOME, 1.4, 16), POLENTA, { detail, plump: 1.6, shadow: 0.5 }),
    soft(3, [156, 200, 244].map(steam)),
    spoon([128, 322, 4, 1.25], WOOD),
    dab(POLENTA, 16)([124, 320]),
  );
}
