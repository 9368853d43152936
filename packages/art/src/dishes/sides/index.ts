import { carciofiAllaRomana } from './carciofi-alla-romana.ts';
import { fagioliAllUccelletto } from './fagioli-all-uccelletto.ts';
import { insalataFinocchiArance } from './insalata-finocchi-arance.ts';
import { pipiEPatate } from './pipi-e-patate.ts';
import { polenta } from './polenta.ts';
import { zucchineAllaScapece } from './zucchine-alla-scapece.ts';

export const SIDES: Record<string, () => string> = {
  'carciofi-alla-romana': carciofiAllaRomana,
  'fagioli-all-uccelletto': fagioliAllUccelletto,
  'insalata-finocchi-arance': insalataFinocchiArance,
  'pipi-e-patate': pipiEPatate,
  polenta,
  'zucchine-alla-scapece': zucchineAllaScapece,
};
