import { oilDrops, pool } from '../../food/sauces.ts';
import { pepperStrip, RED_PEPPER, wiltedLeaf, YELLOW_PEPPER } from '../../food/vegetables.ts';
import {
  type Area,
  type Art,
  at,
  bevel,
  bow,
  castShadow,
  clip,
  deal,
  dot,
  dust,
  fill,
  glow,
  line,
  lit,
  ORIGIN,
  oval,
  type Part,
  piece,
  place,
  polar,
  ramp,
  sleeve,
  solid,
  type Spot,
  spots,
  tilted,
  times,
  type Tones,
} from '../../kit/index.ts';
import { TERRACOTTA } from '../../vessels/cookware.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { gingham, onTable } from '../../vessels/table.ts';

const CARDOON: Tones = ['#A8A868', '#E6E4B4', '#FAF8DC'];

const stalk: Part = (spot) =>
  piece(
    spot,
    bevel(
      sleeve(bow(54, 8), (share) => 11 - share * 4),
      1,
    ),
    CARDOON,
    {
      detail: [-5, 0, 5].map((y) => line(place(bow(54, 8), [0, y]), CARDOON[0], 1, 0.7)),
      thickness: 4,
    },
  );

/** The fujòt: a terracotta pot that keeps the sauce warm over its own flame. */
function fujot(spot: Spot): Art {
  const [edge, body, light] = TERRACOTTA;
  const window = 'M-27 112V94C-27 64 27 64 27 94V112Q0 119 -27 112';
  const sauce: Area = [0, 4, 72, 35];
  return at(
    spot,
    castShadow(oval([4, 108], 72, 30)),
    ramp('M-56 30L-66 106C-62 142 62 142 66 106L56 30Z', 'across', [body, light, body, edge]),
    fill(window, '#34140A'),
    clip(window, glow(oval([0, 98], 32), '#F49A28', 0.9)),
    lit('M0 78C12 94 11 108 0 108C-11 108 -10 94 0 78', ['#FFFBD0', '#FFD850', '#F49A28']),
    ramp('M-86 0C-84 86 84 86 86 0Z', 'across', [body, light, body, edge]),
    deal(
      times(7, (index) => polar([0, 20], 70, 27 + index * 21, 0.55)),
      (mark) => dot(mark, 2.8, '#FBE6B4'),
    ),
    solid(oval(ORIGIN, 87, 47), TERRACOTTA, { plump: 0, shadow: 0 }),
    fill(oval(ORIGIN, 77, 39), edge),
    pool(sauce, ['#94681E', '#C49A44', '#E0BE60'], 0),
    dust([0, 4, 62, 28], 150, '#7A4E26', 2, 0.7),
    dust([0, 4, 62, 28], 70, '#F2E0B0', 2),
    oilDrops([0, 4, 60, 26], 22, '#F0CC40'),
  );
}

export const bagnaCauda = (): string =>
  onTable(
    'navy',
    tilted(256, gingham([70, 150, -18], GLAZE.red), plate(['leaves', GLAZE.green], 198)),
    deal(
      spots('78,214,-130,2.3 326,216,-50,2.3 66,254,170,1.9'),
      wiltedLeaf(['#3E6420', '#7CA23C', '#BCD278']),
    ),
    fujot([200, 126, 0, 1.08]),
    deal(spots('316,262,-48 298,284,-36 288,306,-22'), stalk),
    deal(
      spots('92,272,50,1.3 112,298,36,1.3 146,306,24,1.25 176,324,8,1.25'),
      pepperStrip(RED_PEPPER),
      pepperStrip(YELLOW_PEPPER),
    ),
    deal(
      spots('206,290,-8,1.2 232,308,10,1.25 222,332,-6,1.2'),
      pepperStrip(YELLOW_PEPPER),
      pepperStrip(RED_PEPPER),
    ),
    pepperStrip(RED_PEPPER)([240, 104, -52, 1.25]),
  );
