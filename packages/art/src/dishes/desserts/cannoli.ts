import { icingSugar, morsel } from '../../food/breads.ts';
import { CARROT } from '../../food/vegetables.ts';
import {
  type Art,
  at,
  bow,
  CENTRE,
  deal,
  dot,
  fill,
  line,
  locate,
  ORIGIN,
  oval,
  piece,
  place,
  points,
  roughen,
  scatter,
  seeded,
  SHADOW,
  sleeve,
  type Spot,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const SHELL: Tones = ['#74340C', '#BC7226', '#E4A650'];
const RICOTTA: Tones = ['#CCB484', '#FCF2D8', '#FFFFFC'];
const PISTACHIO: Tones = ['#54741C', '#8CB038', '#C4D868'];

function cannolo(spot: Spot, garnish: (end: Spot) => Art): Art {
  const wrapper = points('-92,27 -92,27 -82,0 -58,-31 -58,-31 0,-28 58,-31 58,-31 82,0 92,27 92,27 0,32');
  const blisters = scatter([0, 0, 84, 28, spot[0] / 100], 60, 8).map((blister) => {
    const radius = seeded(blister)(1.6, 4.4);
    return [
      dot([blister[0] + 0.8, blister[1] + 1], radius, SHELL[0], 0.55),
      dot(blister, radius, SHELL[2], 0.9),
    ];
  });
  const overlap = 'M-58 -31Q-30 4 0 22Q30 4 58 -31';
  const detail = [
    blisters,
    at([0, 2.5], line(overlap, SHADOW, 4, 0.4)),
    line(overlap, SHELL[2], 2),
    icingSugar([0, -6, 46, 22], 520),
  ];
  return [
    [-84, 84].map((x) => {
      const end: Spot = [...locate([x, -3], spot), spot[2]];
      const piping = [-12, -2, 8].map((y) =>
        line(`M-26 ${y}Q0 ${y * 1.6 - 3} 26 ${y}`, RICOTTA[0], 1.3, 0.7),
      );
      return [
        piece(end, roughen(oval(ORIGIN, 29, 28), 1.3), RICOTTA, { detail: piping, plump: 0.8 }),
        garnish([...locate([x * 1.13, -6], spot), spot[2]]),
      ];
    }),
    piece(spot, wrapper, SHELL, { detail, plump: 1, shadow: 0.4 }),
  ];
}

const pistachios = ([x, y, degrees]: Spot): Art =>
  deal(scatter([x, y, 12, 21, degrees], 30, 4), morsel(PISTACHIO, 3.2));
const candiedPeel = (end: Spot): Art =>
  piece(
    end,
    place(
      sleeve(bow(19, 7), () => 4.4),
      [0, 0, 80],
    ),
    CARROT,
    { gloss: 0.9, thickness: 2 },
  );

export const cannoli = (): string =>
  onTable(
    'clay',
    linen([90, 300, -20], GLAZE.gold),
    plate(['scallops', GLAZE.red, '#F8D868'], 190),
    fill(oval(CENTRE, 157), GLAZE.blue, 0.88),
    icingSugar([200, 200, 150], 700),
    deal(scatter([200, 200, 140], 40, 16), morsel(PISTACHIO, 2.6)),
    cannolo([172, 126, -24], pistachios),
    cannolo([202, 200, -20, 1.06], candiedPeel),
    cannolo([226, 276, -25], pistachios),
  );
