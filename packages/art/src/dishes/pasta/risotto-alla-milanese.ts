import { outlineOf, sheen } from '../../food/sauces.ts';
import {
  at,
  blob,
  border,
  bow,
  clip,
  deal,
  fill,
  glow,
  heap,
  jitter,
  lit,
  ORIGIN,
  oval,
  type Part,
  place,
  roughen,
  scatter,
  sleeve,
  soft,
  solid,
  type Tones,
} from '../../kit/index.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const SAFFRON_RICE: Tones = ['#D8920C', '#F8C62E', '#FFE680'];
const GRAIN = oval(ORIGIN, 6.4, 3.3).filter((_point, index) => index % 4 === 0);

const grain: Part = (spot) => [
  at([0.7, 1.1], fill(place(GRAIN, spot), '#C47C08', 0.6)),
  lit(place(GRAIN, spot), ['#FFF0A4', '#FAD042', '#EEB420']),
];

const saffronThread: Part = (spot) =>
  at(
    spot,
    glow(oval(ORIGIN, 17, 8), '#F08A10', 0.6),
    fill(
      sleeve(jitter(bow(14, 7), 0.7, spot), (share) => 0.5 + share ** 3 * 1.4),
      '#B4200C',
    ),
  );

export function risottoAllaMilanese(): string {
  const spread = roughen(outlineOf([200, 201, 137], 0.04), 2);
  return onTable(
    'plum',
    linen([316, 290, 24], GLAZE.gold),
    plate(['diamonds', GLAZE.blue]),
    solid(spread, SAFFRON_RICE, { plump: 0.7, shadow: 0.25 }),
    deal(scatter([200, 200, 130], 820, 6.4), grain),
    scatter([200, 200, 100], 14, 36).map((spot) => glow(blob(spot, 24, 15), '#FCD648', 0.75)),
    deal(scatter([198, 198, 108], 170, 11, 1.08), grain),
    clip(
      spread,
      soft(9, border(oval([186, 182], 160), '#B86A06', 30, 0.4)),
      glow(oval([172, 166], 80), '#FFF4B8', 0.35),
    ),
    sheen([190, 190, 110], 40, 0.8),
    deal([...scatter([198, 196, 22], 8, 6), ...heap([200, 200, 104], 10, 0.85)], saffronThread),
  );
}
