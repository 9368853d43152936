import { checkProblem } from './check-problem.ts';
import { Literals } from './literals.ts';
import { longestPaths } from './longest-paths.ts';
import { buildModel, END, ORIGIN, type Model } from './model.ts';
import { Network, NO_PATH } from './network.ts';
import type { Problem, Solution, SolveOptions } from './problem.ts';
import { buildResources } from './resources.ts';
import { Search } from './search.ts';
import { State } from './state.ts';
import { tighten } from './tighten.ts';

/** Enough to prove nearly every dinner optimal. docs/solver.md says what a unit costs in time. */
export const DEFAULT_BUDGET = 30_000_000;

/** Schedules a problem. The same input always gives the same answer. Throws if the input is malformed. */
export function solve(problem: Problem, options: SolveOptions = {}): Solution {
  checkProblem(problem, options);
  const { budget = DEFAULT_BUDGET, firstOnly = false, hint = {}, minimize } = options;
  const model = buildModel(problem);
  const meter = { spent: 30 * (model.arcs.length + problem.holds.length) };
  const distance = longestPaths(model.size, model.arcs, meter);
  if (!distance) return { status: 'infeasible', spent: meter.spent };
  const network = new Network(model.size, distance, meter);

  const from = minimize ? model.startOf.get(minimize.from)!.node : ORIGIN;
  const to = minimize ? model.startOf.get(minimize.to)!.node : END;
  if (minimize && network.between(from, to) === NO_PATH) {
    throw new Error(
      `Cannot minimise from "${minimize.from}" to "${minimize.to}": no lags bound it from below`,
    );
  }

  const literals = new Literals(model.size);
  const resources = buildResources(model, network, literals, meter);
  const goal = { from, to, budget, firstOnly, hint: hintedTimes(model, hint) };
  const search = new Search(new State(network, literals, meter), resources, goal);
  const proved = search.run();
  const { best } = search;
  if (!best) return { status: proved ? 'infeasible' : 'unknown', spent: meter.spent };

  const noWorse = { from: to, to: from, weight: best[from]! - best[to]! };
  const times = tighten(best, [...model.arcs, noWorse], resources, meter);
  const starts = problem.tasks.map(({ id }): [string, number] => {
    const { node, offset } = model.startOf.get(id)!;
    return [id, times[node]! + offset];
  });
  return { status: proved ? 'optimal' : 'feasible', starts: Object.fromEntries(starts), spent: meter.spent };
}

function hintedTimes(model: Model, hint: Readonly<Record<string, number>>): Float64Array {
  const times = new Float64Array(model.size).fill(NaN);
  for (const [id, start] of Object.entries(hint)) {
    const point = model.startOf.get(id);
    if (point) times[point.node] = start - point.offset;
  }
  return times;
}
