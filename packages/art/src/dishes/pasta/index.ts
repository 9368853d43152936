import { carbonara } from './carbonara.ts';
import { lasagneAllaBolognese } from './lasagne-alla-bolognese.ts';

export const PASTA: Record<string, () => string> = {
  carbonara,
  'lasagne-alla-bolognese': lasagneAllaBolognese,
};
