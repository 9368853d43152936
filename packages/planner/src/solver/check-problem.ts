import type { Problem, SolveOptions } from './problem.ts';

// Memory grows with the square of these two counts.
const MAX_TASKS = 500;
const MAX_HOLDS_PER_RESOURCE = 500;
// With MAX_TASKS, this keeps every path length inside 31 bits.
const MAX_MAGNITUDE = 1_000_000;

function isWhole(value: number, least: number): boolean {
  return Number.isInteger(value) && value >= least && value <= MAX_MAGNITUDE;
}

function notWhole(what: string, value: number, least: number): RangeError {
  return new RangeError(`${what} must be a whole number from ${least} to ${MAX_MAGNITUDE}, not ${value}`);
}

/** Throws, naming the cause, unless the problem is well formed and within the limits. */
export function checkProblem({ capacity, tasks, lags, holds }: Problem, options: SolveOptions): void {
  if (tasks.length > MAX_TASKS) throw new RangeError(`${tasks.length} tasks; the limit is ${MAX_TASKS}`);
  const ids = new Set<string>();
  for (const { id, duration } of tasks) {
    if (ids.has(id)) throw new Error(`Two tasks have the id "${id}"`);
    if (!isWhole(duration, 0)) throw notWhole(`The duration of "${id}"`, duration, 0);
    ids.add(id);
  }
  const checkEnds = (what: string, { from, to }: { from: string; to: string }): void => {
    if (!ids.has(from)) throw new Error(`${what} names the unknown task "${from}"`);
    if (!ids.has(to)) throw new Error(`${what} names the unknown task "${to}"`);
  };

  for (const lag of lags) {
    checkEnds('A lag', lag);
    const { from, to, min, max = min } = lag;
    const doubtful = isWhole(min, -MAX_MAGNITUDE) ? max : min;
    if (!isWhole(doubtful, -MAX_MAGNITUDE)) {
      throw notWhole(`The lag from "${from}" to "${to}"`, doubtful, -MAX_MAGNITUDE);
    }
  }

  const holdCounts = new Map<string, number>();
  for (const [resource, amount] of Object.entries(capacity)) {
    if (!isWhole(amount, 0)) throw notWhole(`The capacity of "${resource}"`, amount, 0);
    holdCounts.set(resource, 0);
  }
  for (const hold of holds) {
    checkEnds('A hold', hold);
    const { resource, amount, from } = hold;
    const count = holdCounts.get(resource);
    if (count === undefined) throw new Error(`A hold names the unknown resource "${resource}"`);
    if (!isWhole(amount, 0)) throw notWhole(`The amount of "${resource}" held by "${from}"`, amount, 0);
    if (count === MAX_HOLDS_PER_RESOURCE) {
      throw new RangeError(`"${resource}" has more than ${MAX_HOLDS_PER_RESOURCE} holds`);
    }
    holdCounts.set(resource, count + 1);
  }

  if (options.minimize) checkEnds('minimize', options.minimize);
  if (options.budget !== undefined && !(options.budget >= 0)) {
    throw new RangeError(`The budget must be 0 or more, not ${options.budget}`);
  }
}
