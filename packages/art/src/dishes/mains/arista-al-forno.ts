import { rib, searing, twine } from '../../food/meats.ts';
import { PAN_JUICES, pool, sheen } from '../../food/sauces.ts';
import { garlicClove, pepper, rosemary } from '../../food/seasonings.ts';
import {
  type Art,
  border,
  box,
  deal,
  dust,
  glow,
  line,
  mottle,
  oval,
  piece,
  points,
  roughen,
  row,
  type Shape,
  solid,
  type Spot,
  spots,
  stretch,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { board } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const CRUST: Tones = ['#64280C', '#B46A26', '#E2A44E'];
const PORK: Tones = ['#C4946A', '#EACAA4', '#F6E0C2'];
const CUT_FACE = points('-56,10 -52,-34 -12,-58 36,-50 60,-12 54,36 10,54 -40,48');

function chop(spot: Spot, outline: Shape, thickness: number): Art {
  const detail = [
    glow(oval([0, 4], 42, 34), '#EBB49C', 0.55),
    mottle(outline, PORK[0], { size: 1.5, streak: 5, opacity: 0.4 }),
    border(outline, '#FBEFD2', 17),
    border(roughen(outline, 1.6, 5), CRUST[1], 9),
    border(roughen(outline, 1.2, 4), CRUST[0], 4),
    line('M-36 14Q-20 26 8 24', '#FBEFD2', 2),
    dust([8, -4, 9, 6], 30, '#4A642C', 2),
    dust([8, -4, 8, 5], 6, '#F6E2A6', 2),
  ];
  return piece(spot, outline, PORK, { detail, thickness, side: CRUST[1], plump: 0.1 });
}

function rack(): Art {
  const joint = roughen(points('62,170 70,112 120,84 200,104 270,130 290,200 240,262 170,250 84,218'), 1.2);
  const herbs = [dust([150, 160, 90, 66, 20], 150, '#3C4E1E', 2), pepper([150, 160, 90, 66], 70)];
  return [
    row([116, 112, -68], [246, 148, -62], 4).map((spot) => rib(spot, 62)),
    solid(joint, CRUST, {
      detail: [searing(joint, CRUST), herbs, sheen([140, 130, 60, 26, 20], 16)],
      plump: 1,
      gloss: 0.5,
    }),
    twine('M134 90C94 106 82 170 100 223'),
    twine('M176 99C132 116 118 184 138 238'),
    twine('M216 111C170 128 156 196 176 250'),
    chop([240, 194, 8, 1.1], CUT_FACE, 0),
  ];
}

export function aristaAlForno(): string {
  const lyingChop = stretch(CUT_FACE, 1.1, 0.72);
  return onTable(
    'forest',
    tilted(236, linen([90, 290, 20], GLAZE.red)),
    board(box([200, 230, 6], 186, 128, 34), 6),
    pool([214, 268, 128, 56, 8], PAN_JUICES, 0.12),
    rack(),
    rib([318, 244, -38], 50),
    chop([278, 268, -10], lyingChop, 11),
    chop([200, 298, -4], lyingChop, 11),
    deal(spots('84,268,40,1.25 140,150,25,1.05'), rosemary),
    deal(spots('60,306,10,1.1 98,320,140,1.1 348,186,70'), garlicClove),
  );
}
