import { aristaAlForno } from './arista-al-forno.ts';
import { saltimbocca } from './saltimbocca.ts';

export const MAINS: Record<string, () => string> = {
  'arista-al-forno': aristaAlForno,
  saltimbocca,
};
