import { PASTRY } from '../../food/breads.ts';
import {
  type Art,
  border,
  deal,
  dust,
  glow,
  line,
  mottle,
  oval,
  piece,
  points,
  roughen,
  type Spot,
  spots,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { espresso } from '../../vessels/drinkware.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const BAKED_TOP: Tones = ['#7C340A', '#C8741C', '#F0AE48'];
const CUSTARD: Tones = ['#E2AC2C', '#FADC62', '#FFF2A8'];
const SHORTCRUST: Tones = ['#B87C2C', '#EAC074', '#F8DEA0'];

function pasticciotto(spot: Spot): Art {
  const hump = points('-66,4 -56,-22 -22,-44 22,-44 56,-22 66,4 40,28 -40,28');
  const detail = [
    mottle(hump, BAKED_TOP[0], { size: 14, cover: 0.35, opacity: 0.5 }),
    glow(oval([-14, -22], 34, 13), '#FCD888', 0.8),
    line('M-18 -10l14 -4l10 3l16 -3', '#F6D488', 1.4),
  ];
  return [
    piece(spot, oval([0, 14], 72, 35), SHORTCRUST, { thickness: 26, side: '#DCA650', shadow: 0.45 }),
    piece(spot, roughen(oval([0, 4], 81, 40), 0.7), PASTRY, {
      detail: border(oval([0, 4], 81, 40), BAKED_TOP[1], 9, 0.7),
      thickness: 4,
      plump: 0.1,
      shadow: 0.2,
    }),
    piece(spot, hump, BAKED_TOP, { detail, plump: 0.7, gloss: 0.9, shadow: 0.15 }),
  ];
}

function half(spot: Spot): Art {
  const face = points(
    '-56,-10 -56,-10 -36,-20 -20,-40 20,-40 36,-20 56,-10 56,-10 44,34 44,34 -44,34 -44,34',
  );
  const detail = [
    dust([0, 0, 56, 40], 180, SHORTCRUST[0], 1.1, 0.6),
    line('M-56 -10Q-36 -18 -24 -32T24 -32T56 -10', BAKED_TOP[1], 6),
  ];
  return [
    piece(spot, points('-56,-8 -40,-44 4,-66 46,-52 62,-16 52,24 0,20'), BAKED_TOP, { gloss: 0.9 }),
    piece(spot, face, SHORTCRUST, { detail, plump: 0.1, shadow: 0.35 }),
    piece(spot, points('-42,-4 -24,-14 -12,-29 14,-29 26,-14 42,-4 34,24 0,26 -34,24'), CUSTARD, {
      gloss: 0.9,
      plump: 0.6,
      shadow: 0.12,
    }),
  ];
}

export const pasticciottoLeccese = (): string =>
  onTable(
    'sky',
    tilted(246, linen([70, 120, 18], GLAZE.blue), plate(['flowers', GLAZE.blue, '#FBEFD0'], 196, 204)),
    espresso([330, 50]),
    deal(spots('132,168,-12,1.02 272,196,12'), pasticciotto),
    dust([200, 306, 90, 22], 34, SHORTCRUST[0], 2),
    deal(spots('128,268,5 246,288,-5,1.05'), half),
  );
