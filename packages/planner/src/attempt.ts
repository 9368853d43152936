import { sittingsOf, withSitting, type Menu, type Plan, type Work } from './menu.ts';
import { FIRST, OVERRUN, problemOf, sittingId, TARGET, type Goals } from './model.ts';
import { solve, type Problem, type Solution } from './solver/index.ts';

/** What one call to the solver is after. */
export type Aim = 'any' | 'latest-start' | 'earliest-serving' | 'least-overrun' | { earliest: string };

export interface Attempt {
  status: Solution['status'];
  plan?: Plan;
}

export interface Search {
  menu: Menu;
  work: Work;
  /** For each call, in the solver's units. */
  budget: number;
}

type Starts = Record<string, number>;

/** The same problem with time running backwards, where the solver's earliest starts become the latest ones. */
function mirrorProblem({ capacity, tasks, lags, holds }: Problem): Problem {
  const durations = new Map(tasks.map(({ id, duration }) => [id, duration]));
  return {
    capacity,
    tasks,
    holds: holds.map((hold) => ({ ...hold, from: hold.to, to: hold.from })),
    lags: lags.map(({ from, to, min, max }) => {
      const shift = (durations.get(to) ?? 0) - (durations.get(from) ?? 0);
      return { from: to, to: from, min: min + shift, max: max === undefined ? undefined : max + shift };
    }),
  };
}

function mirrorStarts({ tasks }: Problem, starts: Starts): Starts {
  return Object.fromEntries(
    tasks.flatMap(({ id, duration }) => (starts[id] === undefined ? [] : [[id, -starts[id] - duration]])),
  );
}

/** The plan's times for every task of the problem that they settle. */
function hintOf({ lags }: Problem, plan: Plan): Starts {
  const starts: Starts = { ...plan.starts, [TARGET]: 0 };
  plan.sittings.forEach((at, position) => (starts[sittingId(position)] = at));
  for (const { from, to, min, max } of lags) {
    if (min === max && starts[from] !== undefined) starts[to] ??= starts[from] + min;
  }
  return starts;
}

function objectiveOf(aim: Aim, menu: Menu): { from: string; to: string } | undefined {
  if (aim === 'any') return undefined;
  // Solved backwards, so FIRST comes after TARGET.
  if (aim === 'latest-start') return { from: TARGET, to: FIRST };
  if (aim === 'earliest-serving') return { from: TARGET, to: sittingId(sittingsOf(menu).length - 1) };
  return { from: TARGET, to: aim === 'least-overrun' ? OVERRUN : aim.earliest };
}

/** One call to the solver, following `near` where it can. */
export function attempt({ menu, work, budget }: Search, goals: Goals, aim: Aim, near?: Plan): Attempt {
  const problem = problemOf(menu, work, goals);
  const backwards = aim === 'latest-start' || (aim === 'any' && !goals.mayBeLate);
  const turn = (starts: Starts): Starts => (backwards ? mirrorStarts(problem, starts) : starts);
  const { status, starts } = solve(backwards ? mirrorProblem(problem) : problem, {
    budget,
    firstOnly: aim === 'any',
    minimize: objectiveOf(aim, menu),
    hint: near && turn(hintOf(problem, near)),
  });
  if (!starts) return { status };

  const times = turn(starts);
  const at = (id: string): number => (times[id] ?? NaN) - (times[TARGET] ?? NaN);
  const plan = {
    starts: Object.fromEntries(work.jobs.map(({ id, fact }) => [id, fact?.start ?? at(id)])),
    sittings: sittingsOf(menu).map(
      (_, position) => menu.progress?.served[position] ?? at(sittingId(position)),
    ),
  };
  return { status, plan: withSitting(menu, work, plan) };
}
