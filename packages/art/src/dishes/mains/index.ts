import { acquaPazza } from './acqua-pazza.ts';
import { aristaAlForno } from './arista-al-forno.ts';
import { arrosticini } from './arrosticini.ts';
import { baccalaAllaVicentina } from './baccala-alla-vicentina.ts';
import { brasatoAlBarolo } from './brasato-al-barolo.ts';
import { coniglioAllaLigure } from './coniglio-alla-ligure.ts';
import { costolettaAllaMilanese } from './costoletta-alla-milanese.ts';
import { ossobuco } from './ossobuco.ts';
import { parmigianaDiMelanzane } from './parmigiana-di-melanzane.ts';
import { peposo } from './peposo.ts';
import { pesceSpadaAllaGhiotta } from './pesce-spada-alla-ghiotta.ts';
import { polloAllaCacciatora } from './pollo-alla-cacciatora.ts';
import { polloAllaPotentina } from './pollo-alla-potentina.ts';
import { saltimbocca } from './saltimbocca.ts';

export const MAINS: Record<string, () => string> = {
  'acqua-pazza': acquaPazza,
  'arista-al-forno': aristaAlForno,
  arrosticini,
  'baccala-alla-vicentina': baccalaAllaVicentina,
  'brasato-al-barolo': brasatoAlBarolo,
  'coniglio-alla-ligure': coniglioAllaLigure,
  'costoletta-alla-milanese': costolettaAllaMilanese,
  ossobuco,
  'parmigiana-di-melanzane': parmigianaDiMelanzane,
  peposo,
  'pesce-spada-alla-ghiotta': pesceSpadaAllaGhiotta,
  'pollo-alla-cacciatora': polloAllaCacciatora,
  'pollo-alla-potentina': polloAllaPotentina,
  saltimbocca,
};
