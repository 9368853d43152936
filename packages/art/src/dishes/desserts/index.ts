import { cannoli } from './cannoli.ts';
import { cantucci } from './cantucci.ts';
import { pannaCotta } from './panna-cotta.ts';
import { pasticciottoLeccese } from './pasticciotto-leccese.ts';
import { sbrisolona } from './sbrisolona.ts';
import { seadas } from './seadas.ts';
import { strudelDiMele } from './strudel-di-mele.ts';
import { tiramisu } from './tiramisu.ts';
import { tortaCaprese } from './torta-caprese.ts';
import { zabaione } from './zabaione.ts';

export const DESSERTS: Record<string, () => string> = {
  cannoli,
  cantucci,
  'panna-cotta': pannaCotta,
  'pasticciotto-leccese': pasticciottoLeccese,
  sbrisolona,
  seadas,
  'strudel-di-mele': strudelDiMele,
  tiramisu,
  'torta-caprese': tortaCaprese,
  zabaione,
};
