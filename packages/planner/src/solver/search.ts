// Branch and bound with learning and restarts.
//
// Invariants:
// - The candidate is the earliest schedule with the least objective that the true literals allow. If it
//   overbooks nothing, no schedule with those literals is better.
// - After each schedule, "do better" becomes a fact. Running out of choices then proves the last one optimal.
import { Activity } from './activity.ts';
import { ClashFinder } from './clashes.ts';
import { Learner } from './learner.ts';
import { ORIGIN } from './model.ts';
import { NO_PATH } from './network.ts';
import { OverloadCheck } from './overload.ts';
import { Preference } from './preference.ts';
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

/** `exhausted`: no schedule is left that beats the best. */
type Progress = 'searching' | 'stopped' | 'exhausted';

const CONFLICTS_PER_RUN = 80;
/** Each run without a better schedule aims half as far; after this many, the aim starts again at halfway. */
const AIM_CYCLE = 8;

export class Search {
  /** Times per node in the best schedule so far. */
  best: Int32Array | undefined;

  private readonly state: State;
  private readonly goal: Goal;
  private readonly activity: Activity;
  private readonly learner: Learner;
  private readonly preference: Preference;
  private readonly clashes: ClashFinder;
  private readonly overload: OverloadCheck;
  private readonly candidate: Int32Array;
  private conflicts = 0;
  private restartAt = CONFLICTS_PER_RUN;
  private fruitlessRuns = 0;

  constructor(state: State, resources: readonly Resource[], goal: Goal) {
    this.state = state;
    this.goal = goal;
    this.activity = new Activity(state);
    this.learner = new Learner(state, this.activity);
    this.preference = new Preference(state);
    this.clashes = new ClashFinder(state, this.preference, resources);
    this.overload = new OverloadCheck(state, resources);
    this.candidate = new Int32Array(state.network.size);
  }

  /** Returns whether it proved that no schedule beats `best`, or that none exists if there is no `best`. */
  run(): boolean {
    let progress: Progress = this.state.start() ? 'searching' : 'exhausted';
    this.overload.chooseAnchor();
    while (progress === 'searching' && this.state.meter.spent < this.goal.budget) progress = this.step();
    return progress === 'exhausted';
  }

  private step(): Progress {
    const { state } = this;
    // An easy first schedule is found sooner without the overload check.
    const mayBeTight = state.level === 0 || this.conflicts > 0 || this.best !== undefined;
    const conflict = state.propagate() ?? (mayBeTight ? this.overload.findConflict() : undefined);
    if (conflict) return this.backOut(conflict);
    if (this.conflicts >= this.restartAt) {
      this.fruitlessRuns++;
      this.restart();
      return 'searching';
    }
    const aim = this.aim();
    if (aim !== undefined) {
      state.decide(aim);
      return 'searching';
    }
    const ways = this.activity.hottestChoice() ?? this.clashes.find(this.readCandidate());
    return ways ? this.takeOneOf(ways) : this.acceptCandidate();
  }

  private backOut(conflict: readonly number[]): Progress {
    this.conflicts++;
    return this.learner.resolve(conflict) ? 'searching' : 'exhausted';
  }

  private restart(): void {
    this.restartAt = this.conflicts + CONFLICTS_PER_RUN;
    this.state.backtrack(0);
    this.learner.forgetSome();
  }

  /** As a run's first decision, bets on a value well below the best: small gains take too many runs. */
  private aim(): number | undefined {
    const { state, goal } = this;
    if (!this.best || state.level > 0) return undefined;
    const lowest = state.network.between(goal.from, goal.to);
    const highest = -state.network.between(goal.to, goal.from);
    const gain = Math.ceil((highest - lowest) / (2 << (this.fruitlessRuns % AIM_CYCLE)));
    return gain > 0 ? state.openLiteral(goal.to, goal.from, gain - highest) : undefined;
  }

  private takeOneOf(ways: readonly number[]): Progress {
    const { state } = this;
    const open = ways.filter((literal) => state.value[literal] === OPEN);
    if (open.length > 1) {
      // Every other run ignores the guide, or a poor one would hold the search near itself.
      const guide = this.fruitlessRuns % 2 === 0 ? (this.best ?? this.goal.hint) : undefined;
      state.decide(this.preference.choose(open, guide));
      return 'searching';
    }
    const blockers = ways.filter((literal) => state.value[literal] !== OPEN).map((literal) => literal ^ 1);
    if (open.length === 0) return this.backOut(blockers);
    this.learner.adopt([open[0]! ^ 1, ...blockers]);
    return 'searching';
  }

  private acceptCandidate(): Progress {
    const { state, candidate } = this;
    const { from, to, firstOnly } = this.goal;
    const value = candidate[to]! - candidate[from]!;
    this.best = candidate.slice();
    this.fruitlessRuns = 0;
    this.restart();
    if (value === state.network.between(from, to)) return 'exhausted';
    if (firstOnly) return 'stopped';
    if (!state.addFact(to, from, 1 - value)) return 'exhausted';
    this.overload.chooseAnchor();
    return 'searching';
  }

  private readCandidate(): Int32Array {
    const { candidate } = this;
    const { from, to } = this.goal;
    const { network, meter } = this.state;
    const { size, distance } = network;
    // Row 0 is ORIGIN's: each node at its earliest. Then `from` waits for `to`, and pushes what follows it.
    candidate.set(distance.subarray(0, size));
    if (from === ORIGIN) return candidate;
    const fromTime = distance[to]! - network.between(from, to);
    for (let node = 0; node < size; node++) {
      const gap = distance[from * size + node]!;
      if (gap !== NO_PATH && fromTime + gap > candidate[node]!) candidate[node] = fromTime + gap;
    }
    meter.spent += 2 * size;
    return candidate;
  }
}
