import { aglioOlioPeperoncino } from './aglio-olio-peperoncino.ts';
import { amatriciana } from './amatriciana.ts';
import { cacioEPepe } from './cacio-e-pepe.ts';
import { canederliAlloSpeck } from './canederli-allo-speck.ts';
import { carbonara } from './carbonara.ts';
import { cavatelliAlSugoDiMaiale } from './cavatelli-al-sugo-di-maiale.ts';
import { gnocchiAllaSorrentina } from './gnocchi-alla-sorrentina.ts';
import { lasagneAllaBolognese } from './lasagne-alla-bolognese.ts';
import { orecchietteCimeDiRapa } from './orecchiette-cime-di-rapa.ts';
import { pastaAllaNorcina } from './pasta-alla-norcina.ts';
import { pastaAllaNorma } from './pasta-alla-norma.ts';
import { pizzoccheri } from './pizzoccheri.ts';
import { risottoAllaMilanese } from './risotto-alla-milanese.ts';
import { spaghettiAllaBottarga } from './spaghetti-alla-bottarga.ts';
import { spaghettiAlleVongole } from './spaghetti-alle-vongole.ts';
import { tagliatelleAlRagu } from './tagliatelle-al-ragu.ts';
import { tortelliniInBrodo } from './tortellini-in-brodo.ts';
import { trofieAlPesto } from './trofie-al-pesto.ts';

export const PASTA: Record<string, () => string> = {
  'aglio-olio-peperoncino': aglioOlioPeperoncino,
  amatriciana,
  'cacio-e-pepe': cacioEPepe,
  'canederli-allo-speck': canederliAlloSpeck,
  carbonara,
  'cavatelli-al-sugo-di-maiale': cavatelliAlSugoDiMaiale,
  'gnocchi-alla-sorrentina': gnocchiAllaSorrentina,
  'lasagne-alla-bolognese': lasagneAllaBolognese,
  'orecchiette-cime-di-rapa': orecchietteCimeDiRapa,
  'pasta-alla-norcina': pastaAllaNorcina,
  'pasta-alla-norma': pastaAllaNorma,
  pizzoccheri,
  'risotto-alla-milanese': risottoAllaMilanese,
  'spaghetti-alla-bottarga': spaghettiAllaBottarga,
  'spaghetti-alle-vongole': spaghettiAlleVongole,
  'tagliatelle-al-ragu': tagliatelleAlRagu,
  'tortellini-in-brodo': tortelliniInBrodo,
  'trofie-al-pesto': trofieAlPesto,
};
