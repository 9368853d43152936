import { baccalaMantecato } from './baccala-mantecato.ts';
import { bagnaCauda } from './bagna-cauda.ts';
import { bruschettaAlPomodoro } from './bruschetta-al-pomodoro.ts';
import { caponata } from './caponata.ts';
import { crostiniToscani } from './crostini-toscani.ts';
import { fondutaValdostana } from './fonduta-valdostana.ts';
import { frico } from './frico.ts';
import { insalataCaprese } from './insalata-caprese.ts';
import { oliveAscolane } from './olive-ascolane.ts';
import { pallotteCacioEOva } from './pallotte-cacio-e-ova.ts';
import { sardeInSaor } from './sarde-in-saor.ts';
import { vitelloTonnato } from './vitello-tonnato.ts';

export const STARTERS: Record<string, () => string> = {
  'baccala-mantecato': baccalaMantecato,
  'bagna-cauda': bagnaCauda,
  'bruschetta-al-pomodoro': bruschettaAlPomodoro,
  caponata,
  'crostini-toscani': crostiniToscani,
  'fonduta-valdostana': fondutaValdostana,
  frico,
  'insalata-caprese': insalataCaprese,
  'olive-ascolane': oliveAscolane,
  'pallotte-cacio-e-ova': pallotteCacioEOva,
  'sarde-in-saor': sardeInSaor,
  'vitello-tonnato': vitelloTonnato,
};
