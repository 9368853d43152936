import { pool } from '../../food/sauces.ts';
import { GREEN_PEPPER, pepperStrip, RED_PEPPER } from '../../food/vegetables.ts';
import {
  bevel,
  border,
  deal,
  dust,
  GLINT,
  glow,
  heap,
  jitter,
  ORIGIN,
  oval,
  type Part,
  piece,
  points,
  roughen,
} from '../../kit/index.ts';
import { IRON, pan } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { gingham, onTable } from '../../vessels/table.ts';

const friedPotato: Part = (spot) => {
  const outline = bevel(jitter(points('-24,-12 22,-14 27,2 10,16 -16,15'), 4, spot), 2.5);
  const detail = [
    glow(jitter(oval(ORIGIN, 22, 13), 3, spot), '#D8800E', 0.7),
    dust([0, 0, 22, 12], 22, '#9A4A0A', 1.3, 0.6),
    border(roughen(outline, 1.2, 4), '#B45E0E', 4, 0.7),
  ];
  return piece(spot, outline, ['#B46C12', '#F8D056', '#FFEC9C'], {
    detail,
    thickness: 7,
    side: '#E0A030',
    gloss: 0.7,
    plump: 0.1,
  });
};

export const pipiEPatate = (): string =>
  onTable(
    'sky',
    gingham([100, 290, 20], GLAZE.red),
    pan(
      IRON,
      IRON,
      pool([200, 200, 146], ['#6A3A12', '#9A5A18', '#C4801E']),
      deal(
        heap([200, 200, 128], 44, 1.08),
        friedPotato,
        pepperStrip(RED_PEPPER),
        friedPotato,
        pepperStrip(GREEN_PEPPER),
      ),
      deal(
        heap([198, 197, 112], 24, 1.1),
        pepperStrip(RED_PEPPER),
        friedPotato,
        pepperStrip(GREEN_PEPPER),
        friedPotato,
        pepperStrip(RED_PEPPER),
        friedPotato,
      ),
      dust([200, 200, 120], 70, GLINT, 1.3),
    ),
  );
