import { pool } from '../../food/sauces.ts';
import {
  at,
  castShadow,
  clip,
  dust,
  fill,
  GLINT,
  glow,
  line,
  oval,
  ramp,
  SHADOW,
  solid,
  tilted,
  type Tones,
} from '../../kit/index.ts';
import { spoon } from '../../vessels/cookware.ts';
import { GLAZE, plate } from '../../vessels/maiolica.ts';
import { linen, onTable } from '../../vessels/table.ts';

const CARAMEL: Tones = ['#86380A', '#C46E18', '#EAA23A'];
const BODY = 'M128 136C122 180 112 220 104 250C104 312 296 312 296 250C288 220 278 180 272 136Z';
const GLAZE_OVER_THE_EDGE =
  'M128 136L125 160C124 176 136 178 138 166C140 160 148 164 148 174L145 214C145 228 161 228 161 214L163 182' +
  'C164 172 190 174 194 184C197 196 210 196 212 184C214 174 232 172 234 184L239 240C241 254 256 252 255 238' +
  'L250 176C250 166 262 162 265 172C268 184 279 180 277 166L272 136Z';

export const pannaCotta = (): string =>
  onTable(
    'rose',
    tilted(
      250,
      linen([70, 140, -18], GLAZE.plum),
      plate(['flowers', GLAZE.plum], 194),
      pool([200, 216, 130, 112], CARAMEL, 0.08),
    ),
    castShadow(oval([204, 254], 96, 44), 8, 0.4),
    ramp(BODY, 'across', ['#F6E8CA', '#FFFDF4', '#FDF5E0', '#F0DEB8', '#D8BE90']),
    clip(
      BODY,
      dust([200, 220, 100, 90], 130, '#3A2414', 0.7, 0.7),
      glow(oval([200, 306], 130, 30), CARAMEL[2], 0.55),
    ),
    line('M131 186Q126 220 121 248', '#FFFFFF', 4, 0.9),
    at([1.5, 2.5], fill(GLAZE_OVER_THE_EDGE, SHADOW, 0.18)),
    ramp(GLAZE_OVER_THE_EDGE, 'across', [CARAMEL[1], CARAMEL[2], CARAMEL[1], CARAMEL[0]]),
    line('M151 190L150 214M241 196L244 238', GLINT, 1.8, 0.7),
    solid(oval([200, 136], 73, 34), CARAMEL, {
      detail: glow(oval([182, 128], 44, 14), '#FCD888', 0.8),
      plump: 0.25,
      gloss: 0.9,
      shadow: 0,
    }),
    spoon([258, 334, -24, 0.85]),
  );
