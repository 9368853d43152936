import { type Art, at, border, dot, fill, ORIGIN, oval, picture, ring, SHADOW, times } from './kit/index.ts';
import { GLAZE } from './vessels/maiolica.ts';

const TOMATO_RED = '#B23A22';

/** A maiolica plate, with few and large motifs so that it holds at 48 pixels. */
function emblem(scale: number): Art {
  const leaves = 'M-25 0Q-10 -25 19 -15Q2 3 -25 0M-25 0Q0 0 15 17Q-12 22 -25 0';
  const petal = 'M20 0Q44 -24 76 0Q44 24 20 0';
  return at(
    [200, 200, 0, scale],
    dot([4, 8], 161, SHADOW, 0.28),
    dot(ORIGIN, 160, GLAZE.white),
    border(oval(ORIGIN, 150), GLAZE.blue, 7),
    ring([0, 0, 117], 10).map(([x, y, degrees = 0]) => at([x, y, degrees + 90], fill(leaves, GLAZE.blue))),
    ring([0, 0, 117, 117, 16], 10).map((spot) => dot(spot, 6, GLAZE.gold)),
    dot(ORIGIN, 88, '#EADDC4'),
    dot([2, 3], 84, '#FDF8EC'),
    times(8, (index) => at([0, 0, index * 45], fill(petal, index % 2 ? GLAZE.green : GLAZE.gold))),
    dot(ORIGIN, 21, TOMATO_RED),
  );
}

export interface Icon {
  readonly file: string;
  readonly sizePx: number;
  readonly svg: string;
}

const ground = fill('M0 0H400V400H0Z', TOMATO_RED);

export const ICONS: readonly Icon[] = [
  { file: 'icon.png', sizePx: 1024, svg: picture(ground, emblem(1)) },
  // Android may mask away everything outside the middle 61% of an adaptive icon.
  { file: 'adaptive-icon.png', sizePx: 1024, svg: picture(emblem(0.68)) },
  { file: 'splash-icon.png', sizePx: 512, svg: picture(emblem(1.15)) },
  { file: 'favicon.png', sizePx: 48, svg: picture(ground, emblem(1.12)) },
];
