import { cake } from '../../food/portions.ts';
import { sheen } from '../../food/sauces.ts';
import { almond } from '../../food/seasonings.ts';
import {
  type Area,
  type Art,
  border,
  bow,
  clip,
  deal,
  dust,
  fill,
  jitter,
  mottle,
  place,
  ramp,
  roughen,
  scatter,
  type Shape,
  soft,
  solid,
  spindle,
  spots,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const CHOCOLATE: Tones = ['#2A120A', '#4E2614', '#74422A'];
const HEIGHT = 40;

function crumb(length: number): Art {
  const face = `M0 0H${length}V${HEIGHT}H0Z`;
  const middle: Area = [length / 2, HEIGHT / 2, length * 0.6, HEIGHT * 0.6];
  return [
    ramp(face, 'down', [CHOCOLATE[2], CHOCOLATE[1], CHOCOLATE[0], CHOCOLATE[1]]),
    clip(
      face,
      dust(middle, 130, '#1C0A06', 1.8, 0.7),
      dust(middle, 80, '#D2A468', 1.5, 0.9),
      sheen(middle, 8, 0.25),
    ),
  ];
}

const sugaredCrust = (outline: Shape): Art =>
  solid(outline, ['#54301C', '#7C4C30', '#96623E'], {
    detail: [
      soft(2, fill(outline, '#FFF8EC', 0.88), border(roughen(outline, 3), '#6A3C22', 11, 0.9)),
      mottle(outline, '#FFFFFF', { size: 0.7, cover: 0.45, opacity: 0.85 }),
      scatter([200, 200, 190, 130], 34, 34).map(([x, y, turn = 0]) => {
        const crack = jitter(place(bow(19, 4), [x, y, turn / 5 - 36]), 2.2);
        return fill(spindle(crack, 1.1), CHOCOLATE[1], 0.8);
      }),
    ],
    plump: 0,
    shadow: 0,
  });

export function tortaCaprese(): string {
  const torta = { radius: 138, height: HEIGHT, crust: CHOCOLATE, cutFace: crumb, top: sugaredCrust };
  return onTable(
    'sky',
    tilted(228, linen([320, 110, 20], GLAZE.gold), plate(['lemons', GLAZE.blue], 197, 222)),
    cake({ ...torta, centre: [194, 168], span: [106, 392] }),
    cake({ ...torta, radius: 124, centre: [204, 232], span: [14, 62] }),
    deal(spots('128,300,20 160,312,-40 190,296,70'), almond),
    dust([190, 290, 50, 18], 22, CHOCOLATE[1], 2),
  );
}
