import { pool } from '../../food/sauces.ts';
import { garlicSlice, mint, sprig } from '../../food/seasonings.ts';
import {
  blob,
  border,
  deal,
  fill,
  glow,
  heap,
  jitter,
  ORIGIN,
  oval,
  type Part,
  piece,
  ring,
  scatter,
  seeded,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const friedCourgette: Part = (spot) => {
  const outline = jitter(blob(ORIGIN, 28, 26, 0.03), 1.3, spot);
  const detail = [
    glow(jitter(oval(ORIGIN, 25, 22), 2, spot), '#C87C1C', seeded(spot)(0.5, 1)),
    scatter([0, 0, 15, 14, spot[0]], 4, 8).map((patch) => glow(blob(patch, 8, 5), '#7C3A0C', 0.55)),
    ring([0, 0, 9.5], 7).map((seed) => fill(oval(seed, 2.4, 1.1), '#FAEAB0', 0.85)),
    border(outline, '#A8BC48', 9, 0.7),
    border(outline, '#2E541A', 4.4),
  ];
  return piece(spot, outline, ['#2E541A', '#EED680', '#F9ECB0'], {
    detail,
    thickness: 3.5,
    plump: 0,
    gloss: 0.6,
  });
};

export const zucchineAllaScapece = (): string =>
  onTable(
    'tomato',
    linen([310, 296, -20], GLAZE.green),
    plate(['lemons', GLAZE.blue]),
    pool([200, 202, 138], ['#C4A830', '#E4CE60', '#F0E090']),
    deal(ring([200, 198, 110], 20), friedCourgette),
    deal(ring([200, 196, 70, 70, 50], 13), friedCourgette),
    deal(ring([200, 194, 28, 28, 120], 5), friedCourgette),
    deal(scatter([200, 198, 112], 9, 48), garlicSlice),
    deal(heap([200, 198, 116], 9, 0.9), mint),
    sprig(mint, [198, 192, -70, 1.2]),
  );
