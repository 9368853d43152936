import { pool } from '../../food/sauces.ts';
import { chilliRing, garlicSlice, parsley } from '../../food/seasonings.ts';
import { nest, SPAGHETTI } from '../../food/strands.ts';
import {
  blob,
  border,
  deal,
  glow,
  jitter,
  line,
  oval,
  type Part,
  piece,
  points,
  scatter,
  spots,
  stretch,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const SHELL: Tones = ['#4E4238', '#988672', '#CDBFA8'];
const VALVE = points('0,0 0,0 -15,-3 -26,-14 -20,-28 0,-33 20,-28 26,-14 15,-3');

const clam: Part = (spot) => {
  const lower = stretch(VALVE, 1, -1);
  const growthRings = [0.35, 0.55, 0.72, 0.88].map((size) => border(stretch(VALVE, size), SHELL[0], 1, 0.55));
  const rays = line('M0 0L-20 -26M0 0L-5 -33M0 0L14 -30', '#3A3028', 3.4, 0.35);
  return [
    piece(spot, VALVE, SHELL, { detail: [rays, growthRings], gloss: 0.6, shadow: 0.42 }),
    piece(spot, lower, ['#7C6C64', '#EFE6DA', '#FFFCF4'], {
      detail: [glow(oval([0, 2], 18, 9), '#7A5684', 0.8), border(lower, SHELL[0], 3.6)],
      shadow: 0.42,
      plump: 0.3,
    }),
    piece(spot, jitter(blob([0, 17], 14, 9), 1.2, spot), ['#B8702A', '#EDB464', '#FAE0A8'], {
      detail: line('M-11 21q11 6 22 -1', '#D8742A', 2.2),
      gloss: 0.9,
    }),
  ];
};

export const spaghettiAlleVongole = (): string =>
  onTable(
    'teal',
    linen([84, 96, 30], GLAZE.blue),
    plate(['waves', GLAZE.white, GLAZE.blue]),
    pool([200, 202, 138], ['#DCC070', '#F0DE9C', '#F9EEC0']),
    nest(SPAGHETTI, 118),
    deal(
      spots(
        `198,88,20 276,120,100,0.9 310,198,-30 274,278,160 196,306,50,0.92 118,280,-70
        90,196,200,0.92 122,122,-40 226,214,30,0.9`,
      ),
      clam,
    ),
    deal(scatter([190, 190, 70], 4, 40, 0.9), garlicSlice),
    deal(scatter([200, 200, 100], 6, 40, 0.9), chilliRing),
    parsley([200, 200, 128], 150),
  );
