export type { Problem, Solution, SolveOptions } from './problem.ts';
export { DEFAULT_BUDGET, solve } from './solve.ts';
