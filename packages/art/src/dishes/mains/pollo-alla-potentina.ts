import { drumstick, thigh } from '../../food/meats.ts';
import { dab, sugo, TOMATO_SAUCE } from '../../food/sauces.ts';
import { basil, chilli, chilliRing, parsley, sprig } from '../../food/seasonings.ts';
import { SAUCED_PASTA } from '../../food/short-pasta.ts';
import { onionSliver } from '../../food/vegetables.ts';
import { deal, scatter, spots, type Tones } from '../../kit/index.ts';
import { IRON, pot } from '../../vessels/cookware.ts';
import { GLAZE } from '../../vessels/maiolica.ts';
import { gingham, onTable } from '../../vessels/table.ts';

const RED_CHICKEN: Tones = ['#94380C', '#EEA038', '#FED878'];

export const polloAllaPotentina = (): string =>
  onTable(
    'sage',
    gingham([300, 300, 24], GLAZE.red),
    pot(
      IRON,
      IRON,
      sugo([200, 200, 164], ['#781608', '#AC2A12', '#CC4A20']),
      deal(scatter([200, 200, 144], 26, 28, 0.8), onionSliver(SAUCED_PASTA)),
      deal(spots('136,128,-30,1.25 272,252,-40,1.25'), thigh(RED_CHICKEN)),
      deal(spots('250,128,30,1.25 116,222,-20,1.25 182,292,8,1.2'), drumstick(RED_CHICKEN)),
      deal(spots('122,150,0 236,148,40 286,274,90 104,244,20 164,308,50'), dab(TOMATO_SAUCE, 11)),
      deal(spots('262,186,14,1.1 176,246,-160,0.9'), chilli),
      deal(scatter([200, 200, 130], 9, 40), chilliRing),
      parsley([200, 200, 136], 100),
      sprig(basil, [204, 204, -30, 0.9]),
    ),
  );
