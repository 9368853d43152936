import { bulge, type Corners, portion, stratum, topOf } from '../../food/portions.ts';
import { coffeeBean } from '../../food/seasonings.ts';
import {
  type Art,
  at,
  between,
  blob,
  deal,
  dust,
  fill,
  glow,
  jitter,
  line,
  lit,
  ORIGIN,
  oval,
  type Part,
  piece,
  place,
  roughen,
  row,
  SHADOW,
  solid,
  spots,
  tilted,
  times,
  type Tones,
} from '../../kit/index.ts';
import { espresso } from '../../vessels/drinkware.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const SLICE: Corners = { left: [76, 166], front: [200, 226], right: [324, 164], back: [198, 110] };
const MASCARPONE: Tones = ['#EBD096', '#FFF3D2', '#FFFCEE'];
const COCOA: Tones = ['#4C2612', '#6A3A20', '#94603C'];

const savoiardo: Part = (spot) =>
  piece(spot, blob(ORIGIN, 24, 14, 0.04), ['#62320F', '#9E6028', '#B87A38'], {
    detail: [glow(oval([0, 1], 19, 9), '#E8B86E'), dust([0, 1, 19, 9], 30, '#6A3614', 1.1, 0.6)],
    plump: 0.3,
  });

const layers = (length: number): Art => [
  fill(`M0 0H${length}V88H0Z`, '#E6CC96'),
  [79, 35].map((y) => [
    line(stratum(length, y, 1), '#7A441E', 16),
    deal(row([23, y], [length - 23, y], 3), savoiardo),
    bulge(stratum(length, y - 22, 2), MASCARPONE, 20),
  ]),
];

const dollop: Part = (spot) =>
  at(
    spot,
    fill(oval([3, 3], 22, 13), SHADOW, 0.35),
    lit('M-20 0C-20 -16 -6 -16 1 -25C7 -16 20 -15 20 0C20 15 -20 15 -20 0', MASCARPONE.toReversed()),
    lit('M-19 -6C-15 -16 -5 -17 1 -26C7 -16 18 -16 20 -3Q0 5 -19 -6', COCOA.toReversed()),
    dust([0, -2, 18, 7], 90, COCOA[0], 0.8, 0.8),
  );

export function tiramisu(): string {
  const { left, front, right, back } = SLICE;
  const grid = times(16, (index) => {
    const [across, down] = [((index % 4) + 0.5) / 4, (Math.floor(index / 4) + 0.5) / 4];
    return between(between(back, right, across), between(left, front, across), down);
  });
  return onTable(
    'clay',
    tilted(
      256,
      linen([50, 180, -14], GLAZE.blue),
      plate(['leaves', GLAZE.blue], 194),
      dust([204, 226, 138], 520, COCOA[1], 1.3, 0.65),
    ),
    espresso([332, 54]),
    portion(SLICE, 88, layers),
    solid(place(roughen(topOf(SLICE), 1.4, 12), [0, 2]), COCOA, { plump: 0, shadow: 0.15 }),
    deal(jitter(grid, 1.5), dollop),
    deal(spots('100,304,20 124,320,-30 288,310,60'), coffeeBean),
  );
}
