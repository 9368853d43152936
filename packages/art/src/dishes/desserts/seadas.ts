import { PASTRY } from '../../food/breads.ts';
import { drizzle, pool } from '../../food/sauces.ts';
import {
  type Art,
  at,
  blob,
  border,
  box,
  deal,
  glow,
  lit,
  mottle,
  ORIGIN,
  oval,
  piece,
  points,
  polar,
  scatter,
  seeded,
  solid,
  type Spot,
  spots,
  times,
  trace,
} from '../../kit/index.ts';
import { WOOD } from '../../vessels/cookware.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const HONEY = '#C46A08';

function seada(spot: Spot): Art {
  const flutedEdge = times(56, (index) => polar(ORIGIN, index % 2 ? 74 : 86, (index * 360) / 56));
  const dome = blob(spot, 60, 58, 0.03);
  const blisters = scatter([spot[0], spot[1], 72], 46, 13).map((blister) => {
    const radius = seeded(blister)(2, 6);
    return [
      glow(oval(blister, radius * 2), '#B8661A', 0.5),
      lit(blob(blister, radius), ['#FCE8B0', '#EAB858', '#C8842C']),
    ];
  });
  return [
    piece(spot, flutedEdge, PASTRY, {
      detail: border(flutedEdge, '#B8661A', 8, 0.5),
      thickness: 4,
      plump: 0.1,
    }),
    solid(dome, ['#C88430', '#F6D488', '#FFF2C8'], {
      detail: mottle(dome, '#CC8028', { size: 12, opacity: 0.6 }),
      plump: 1.2,
      shadow: 0.25,
    }),
    blisters,
    at(
      spot,
      drizzle(
        trace(points('-56,-26 -10,-66 -50,26 26,-64 -22,60 58,-34 22,66 66,10'), 6).slice(6, -12),
        HONEY,
        5,
        0.85,
      ),
    ),
  ];
}

function honeyDipper(spot: Spot): Art {
  const discs = [-15, -5, 5, 15].map((x) =>
    piece(spot, box([x, 0], 4, 16 - Math.abs(x) * 0.25, 3), ['#96520E', '#DC9A2C', '#F8CC60'], {
      gloss: 0.8,
      shadow: 0.2,
    }),
  );
  return [piece(spot, box([56, 0], 74, 4.4, 3), WOOD), discs];
}

export const seadas = (): string =>
  onTable(
    'navy',
    linen([310, 96, 20], GLAZE.red),
    plate(['diamonds', GLAZE.red], 190),
    pool([206, 222, 124, 108, -30], ['#C87C10', '#F0B030', '#FAD468'], 0.13),
    deal(spots('240,150,10,1.02 152,228,-30,1.08'), seada),
    honeyDipper([268, 282, 30]),
  );
