import { icingSugar, morsel } from '../../food/breads.ts';
import { almond } from '../../food/seasonings.ts';
import {
  arc,
  type Art,
  cycle,
  deal,
  deepen,
  heap,
  points,
  roughen,
  scatter,
  type Shape,
  solid,
  type Spot,
  spots,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const CRUMBLE: Tones = ['#A8681A', '#E8B650', '#FADC8C'];
const TOASTED: Tones = ['#8E4C12', '#D49236', '#F0C068'];

/** The cake is broken by hand, never sliced, so every piece has ragged edges. */
function shard(outline: Shape): Art {
  const ragged = roughen(outline, 3, 8);
  const crumbs = heap([200, 200, 170], 1000).filter((spot) => encloses(ragged, spot));
  return [
    solid(ragged, deepen(CRUMBLE, 0.4), { thickness: 13, side: '#C88E38', plump: 0.2, shadow: 0.45 }),
    deal(crumbs, morsel(CRUMBLE, 6.5), morsel(TOASTED, 5), morsel(CRUMBLE, 4.5), morsel(CRUMBLE, 8)),
  ];
}

/** Whether a ray from the spot crosses the outline an odd number of times. */
function encloses(outline: Shape, [x, y]: Spot): boolean {
  const crossings = outline.filter(([ax, ay], index) => {
    const [bx, by] = cycle(outline, index + 1);
    return ay > y !== by > y && x < ax + ((y - ay) * (bx - ax)) / (by - ay);
  });
  return crossings.length % 2 === 1;
}

export const sbrisolona = (): string =>
  onTable(
    'tomato',
    linen([96, 100, 24], GLAZE.blue),
    plate(['waves', GLAZE.white, GLAZE.blue], 192),
    deal(scatter([230, 240, 100], 44, 12), morsel(CRUMBLE, 3.2), morsel(TOASTED, 2)),
    shard([...arc([192, 186], 130, 100, 358), ...points('280,192 252,172 214,196 196,190 196,240 170,266')]),
    shard(points('244,214 244,214 280,220 330,210 330,210 322,252 298,280 298,280 272,246')),
    shard(points('224,246 224,246 246,274 272,306 272,306 238,326 202,326 202,326 204,280')),
    deal(
      spots(
        `120,130,30,1.2 180,92,-20,1.2 250,110,60,1.2 284,156,10,1.2 208,148,120,1.2
        150,184,-50,1.2 94,200,80,1.2 136,254,20,1.2 298,238,-30,1.2 232,298,70,1.2`,
      ),
      almond,
    ),
    icingSugar([186, 170, 104], 420),
  );
