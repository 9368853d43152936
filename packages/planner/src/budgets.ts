import { DEFAULT_BUDGET } from './solver/index.ts';

/** For each call to the solver, in its units of work. */
export const BUDGETS = {
  /** Whether a menu can be cooked at all. */
  verdict: DEFAULT_BUDGET,
  /** Improving a plan that is valid already, or trying a change to a refused menu. */
  polish: Math.round(DEFAULT_BUDGET / 8),
  /** Improving a plan at the stove, on a phone. */
  replan: Math.round(DEFAULT_BUDGET / 200),
};
