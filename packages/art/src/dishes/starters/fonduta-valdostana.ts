import { chunk } from '../../food/vegetables.ts';
import {
  arc,
  type Art,
  at,
  castShadow,
  deal,
  dot,
  dust,
  fill,
  GLINT,
  glow,
  line,
  ORIGIN,
  oval,
  type Part,
  piece,
  polar,
  ramp,
  solid,
  spindle,
  spots,
  tilted,
  times,
  type Tones,
} from '../../kit/index.ts';
import { board, CREAMWARE, STEEL } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { gingham, onTable } from '../../vessels/table.ts';

const FONDUTA: Tones = ['#DDA52C', '#F9D868', '#FFF0AC'];

const crouton: Part = (spot) =>
  piece(spot, chunk(spot, 18, 15), ['#A8641E', '#EAC078', '#F9E2AC'], {
    detail: [glow(oval(ORIGIN, 16, 12), '#C47C28', 0.6), dust([0, 0, 18, 14], 26, '#A8641E', 1.6, 0.6)],
    thickness: 13,
    side: '#BC7A2C',
    plump: 0.1,
  });

function fondutaBowl(): Art {
  const ripples = [28, 54, 80].map((radius) => {
    const ripple = spindle(arc([204, 192], radius, radius * 2 - 90, radius * 2 + 150, 0.46), 2.2);
    return [fill(ripple, FONDUTA[0], 0.55), at([-1, -2.5], fill(ripple, GLINT, 0.7))];
  });
  return [
    castShadow(oval([200, 266], 92, 38)),
    ramp('M70 184C70 344 330 344 330 184Z', 'across', ['#B23A22', '#D85C38', '#B23A22', '#701E10']),
    times(9, (index) => dot(polar([200, 216], 110, 22 + index * 17, 0.58), 4.2, GLAZE.white, 0.95)),
    solid(oval([200, 184], 131, 68), CREAMWARE, { plump: 0, shadow: 0 }),
    fill(oval([200, 184], 121, 60), '#D8C6A0'),
    solid(oval([200, 191], 115, 53), FONDUTA, { detail: ripples, plump: 0.2, shadow: 0 }),
  ];
}

export const fondutaValdostana = (): string =>
  onTable(
    'forest',
    tilted(270, gingham([90, 150, -20], GLAZE.red)),
    board(oval([200, 274], 186, 104), 0),
    fondutaBowl(),
    ramp('M184 108C204 140 202 176 176 194Q206 204 234 192C212 176 212 140 228 106Z', 'across', [
      FONDUTA[1],
      FONDUTA[2],
      FONDUTA[1],
      FONDUTA[0],
    ]),
    line('M222 82L352 -4', STEEL[0], 6),
    line('M222 81L352 -5', STEEL[2], 3),
    crouton([206, 84, -24, 1.35]),
    ramp('M180 92Q192 104 204 96T236 86C240 112 218 120 215 150H198C196 128 178 122 180 92Z', 'across', [
      FONDUTA[1],
      FONDUTA[2],
      FONDUTA[1],
      FONDUTA[0],
    ]),
    deal(spots('64,272,20 96,306,-14 142,326,30 330,280,-20 296,314,14'), crouton),
  );
