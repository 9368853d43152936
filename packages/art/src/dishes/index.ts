import { DESSERTS } from './desserts/index.ts';
import { MAINS } from './mains/index.ts';
import { PASTA } from './pasta/index.ts';
import { SIDES } from './sides/index.ts';
import { STARTERS } from './starters/index.ts';

/** Each recipe id, with the function that draws its picture as SVG. */
export const DISHES: ReadonlyMap<string, () => string> = new Map(
  Object.entries({ ...STARTERS, ...PASTA, ...MAINS, ...DESSERTS, ...SIDES }),
);
