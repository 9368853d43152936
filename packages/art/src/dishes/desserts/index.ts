import { tiramisu } from './tiramisu.ts';
import { tortaCaprese } from './torta-caprese.ts';

export const DESSERTS: Record<string, () => string> = {
  tiramisu,
  'torta-caprese': tortaCaprese,
};
