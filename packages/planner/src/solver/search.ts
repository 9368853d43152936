// Branch and bound with learning and restarts.
//
// Invariants:
// - The candidate is the earliest schedule with the least objective that the chosen orders allow. If it
//   overbooks nothing, no schedule with those orders is better.
// - After each schedule, "do better" becomes a fact. Running out of choices then proves the last one optimal.
import { Brancher } from './brancher.ts';
import { Learner } from './learner.ts';
import { ORIGIN } from './model.ts';
import { NO_PATH } from './network.ts';
import { OverloadCheck } from './overload.ts';
import type { Resource } from './resources.ts';
import { OPEN, type State } from './state.ts';

export interface Goal {
  /** The search minimises `time[to] − time[from]`. */
  readonly from: number;
  readonly to: number;
  readonly budget: number;
  readonly firstOnly: boolean;
  /** Times per node to follow first; NaN where there is none. */
  readonly hint: Float64Array;
}

export interface Outcome {
  /** Times per node in the best schedule found. */
  readonly best: Int32Array | undefined;
  /** Whether it is proved that no better schedule exists. */
  readonly proved: boolean;
}

const RESTART_CONFLICTS = 50;

export function search(state: State, resources: readonly Resource[], goal: Goal): Outcome {
  const { meter, network } = state;
  const learner = new Learner(state);
  const brancher = new Brancher(state, learner, resources, goal.hint);
  const overload = new OverloadCheck(state, resources);
  const times = new Int32Array(network.size);
  let best: Int32Array | undefined;
  let conflicts = 0;

  if (!state.start()) return { best, proved: true };
  overload.chooseAnchor();
  while (meter.spent < goal.budget) {
    let conflict = state.propagate();
    if (!conflict && (state.level === 0 || best || conflicts > 0)) conflict = overload.findConflict();
    if (conflict) {
      if (!learner.resolve(conflict)) return { best, proved: true };
      conflicts++;
      continue;
    }
    if (conflicts >= RESTART_CONFLICTS) {
      conflicts = 1;
      state.backtrack(0);
      learner.forgetSome();
      continue;
    }
    readCandidate(state, goal, times);
    const ways = brancher.findClash(times);
    if (ways) {
      const open = ways.filter((literal) => state.value[literal] === OPEN);
      const closed = ways.filter((literal) => state.value[literal] !== OPEN).map((literal) => literal ^ 1);
      if (open.length > 1) state.decide(brancher.choose(open));
      else if (open.length === 1) learner.adopt([open[0]! ^ 1, ...closed]);
      else if (!learner.resolve(closed)) return { best, proved: true };
      continue;
    }
    brancher.guide = best = times.slice();
    const value = best[goal.to]! - best[goal.from]!;
    state.backtrack(0);
    if (goal.firstOnly) return { best, proved: value === network.between(goal.from, goal.to) };
    if (!state.addFact(goal.to, goal.from, 1 - value)) return { best, proved: true };
    overload.chooseAnchor();
  }
  return { best, proved: false };
}

function readCandidate({ network, meter }: State, { from, to }: Goal, times: Int32Array): void {
  const { size, distance } = network;
  const fromTime = network.between(ORIGIN, to) - network.between(from, to);
  for (let node = 0; node < size; node++) {
    const gap = distance[from * size + node]!;
    times[node] = gap === NO_PATH ? distance[node]! : Math.max(distance[node]!, fromTime + gap);
  }
  meter.spent += size;
}
