import {
  type Art,
  at,
  border,
  castShadow,
  fill,
  GLINT,
  glow,
  line,
  lit,
  ORIGIN,
  oval,
  ramp,
  SHADOW,
  type Spot,
  type Tones,
} from '../kit/index.ts';
import { GLAZE } from './maiolica.ts';

export const espresso = (spot: Spot): Art =>
  at(
    spot,
    castShadow(oval([0, 34], 52, 31), 7, 0.35),
    fill(oval([0, 34], 52, 31), GLAZE.white),
    border(oval([0, 34], 47, 27), GLAZE.blue, 2),
    fill(oval([4, 37], 27, 15), '#DDCDB0'),
    line('M29 6c20 -4 18 22 -5 24', '#EFE4CE', 6),
    ramp('M-32 0C-32 58 32 58 32 0', 'across', [GLAZE.white, GLAZE.white, '#E2D3B6']),
    fill(oval(ORIGIN, 32, 19), '#FFFDF6'),
    border(oval(ORIGIN, 32, 19), GLAZE.blue, 1.6),
    fill(oval([0, 2], 27, 14.5), '#5A2C12'),
    fill(oval([0, 2.5], 23, 11.5), '#B9783A'),
    line('M-13 3q8 -8 21 -3t-9 7', '#DDAA68', 2.2),
  );

export const RED_WINE: Tones = ['#3C0A16', '#741628', '#A8303E'];
export const AMBER_WINE: Tones = ['#5E2608', '#A8560E', '#DC922C'];

/** An osteria tumbler in the seated view. The spot is the middle of its mouth. */
export function tumbler(spot: Spot, [edge, body, light]: Tones): Art {
  const glass = 'M-31 0L-24 68C-22 84 22 84 24 68L31 0C31 -21 -31 -21 -31 0Z';
  return at(
    spot,
    glow(oval([14, 76], 44, 20), SHADOW, 0.45),
    fill(glass, GLINT, 0.25),
    ramp('M-27 24L-22 62C-20 77 20 77 22 62L27 24Z', 'across', [body, light, body, edge]),
    lit(oval([0, 24], 27, 13), [light, body, edge]),
    border(glass, GLINT, 1.2, 0.7),
    border(oval(ORIGIN, 31, 16), GLINT, 1.6, 0.85),
    line('M-22 18L-17 62', GLINT, 3, 0.6),
  );
}
