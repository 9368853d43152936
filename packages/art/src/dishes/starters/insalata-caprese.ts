import { oilDrops, pool } from '../../food/sauces.ts';
import { basil, sprig } from '../../food/seasonings.ts';
import { tomatoSlice } from '../../food/vegetables.ts';
import {
  arc,
  blob,
  clip,
  deal,
  dust,
  GLINT,
  jitter,
  line,
  ORIGIN,
  type Part,
  piece,
  ring,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const mozzarellaSlice: Part = (spot) =>
  piece(spot, jitter(blob(ORIGIN, 39, 36, 0.05), 1.5, spot), ['#D6C8A6', '#FDF9EC', '#FFFFFF'], {
    detail: [14, 23, 30].map((radius) =>
      line(jitter(arc(ORIGIN, radius, radius * 9, radius * 9 + 130), 0.7), '#E6DCC0', 1, 0.8),
    ),
    thickness: 6,
    side: '#EADFC2',
    plump: 0.25,
    gloss: 0.9,
  });

export function insalataCaprese(): string {
  const places = ring([200, 196, 95, 95, -90], 14, 1.1);
  // The first slice is laid again where it meets the last, so that the ring has no beginning.
  const seam = clip('M140 40H210V170H140Z', deal(places.slice(0, 2), tomatoSlice, mozzarellaSlice));
  return onTable(
    'cobalt',
    linen([90, 300, 20], GLAZE.gold),
    plate(['lemons', GLAZE.green]),
    pool([200, 200, 60], ['#C8AA28', '#E8D060', '#F4E490']),
    deal(places, tomatoSlice, mozzarellaSlice),
    seam,
    ring([200, 196, 82, 82, -66], 7).map(([x, y, degrees = 0]) => basil([x, y, degrees + 24, 0.95])),
    oilDrops([200, 200, 136], 60),
    sprig(basil, [200, 198, -80, 1.2]),
    dust([200, 200, 128], 70, GLINT, 1.2),
  );
}
