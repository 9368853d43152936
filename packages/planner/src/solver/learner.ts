// Learns from dead ends, as a SAT solver does.
//
// Invariants:
// - Every nogood holds in all schedules that beat the best so far, so none has to be taken back.
// - A learned nogood has one literal from the conflict's level, so it forces a new value after the jump back.
import type { Nogood, State } from './state.ts';

const ACTIVITY_GROWTH = 1.05;
const ACTIVITY_CEILING = 1e100;
const MAX_REASON_DEPTH = 8;
const FIRST_NOGOOD_LIMIT = 1000;
const NOGOOD_LIMIT_STEP = 100;

// What is known of a variable during one analysis.
const UNSEEN = 0;
const COVERED = 1;
const NEEDED = 2;

export class Learner {
  /** For each variable, how much it has figured in recent conflicts. */
  readonly activity: Float64Array;
  /** What one more conflict adds to an activity. */
  bump = 1;

  private readonly state: State;
  private readonly mark: Uint8Array;
  private marked: number[] = [];
  private nogoods: Nogood[] = [];
  private nogoodLimit = FIRST_NOGOOD_LIMIT;

  constructor(state: State) {
    this.state = state;
    this.activity = new Float64Array(state.levelOf.length);
    this.mark = new Uint8Array(state.levelOf.length);
  }

  /** Backs out of a conflict among true literals. False if it rests on facts alone: no schedule is left. */
  resolve(conflict: readonly number[]): boolean {
    const { state } = this;
    let level = 0;
    for (const literal of conflict) level = Math.max(level, state.levelOf[literal >> 1]!);
    if (level === 0) return false;
    state.backtrack(level);

    const nogood = this.traceToOneLiteral(conflict).filter(
      (literal, index) => index === 0 || !this.followsFromCovered(literal, 0),
    );
    for (const variable of this.marked) this.mark[variable] = UNSEEN;
    this.marked = [];
    this.ageActivities();
    this.adopt(nogood);
    return true;
  }

  /** Goes back to where the nogood first applied, and enforces it. All but its first literal are true. */
  adopt(nogood: Nogood): void {
    const { state } = this;
    let level = 0;
    for (let index = 1; index < nogood.length; index++) {
      const literal = nogood[index]!;
      if (state.levelOf[literal >> 1]! <= level) continue;
      level = state.levelOf[literal >> 1]!;
      nogood[index] = nogood[1]!;
      nogood[1] = literal;
    }
    state.backtrack(level);
    state.enforce(nogood);
    if (nogood.length > 1) this.nogoods.push(nogood);
  }

  /** At level 0, drops the longer half of the nogoods once there are many: they cost more than they prune. */
  forgetSome(): void {
    if (this.nogoods.length < this.nogoodLimit) return;
    // The index breaks ties, since not every engine's sort is stable.
    this.nogoods = this.nogoods
      .map((nogood, index) => ({ nogood, index }))
      .sort((a, b) => a.nogood.length - b.nogood.length || b.index - a.index)
      .slice(0, this.nogoodLimit / 2)
      .map(({ nogood }) => nogood);
    this.state.keepOnly(this.nogoods);
    this.state.meter.spent += 50 * this.nogoodLimit;
    this.nogoodLimit += NOGOOD_LIMIT_STEP;
  }

  /** Replaces literals of the current level by their reasons, newest first, until one is left. It goes first. */
  private traceToOneLiteral(conflict: readonly number[]): Nogood {
    const { state, mark, marked, activity, bump } = this;
    const { levelOf, trail, level } = state;
    const nogood = [0];
    let pending = 0;
    let position = state.trailLength;
    for (let causes = conflict; ; causes = state.reasonFor(trail[position]!)) {
      for (let index = 0; index < causes.length; index++) {
        const variable = causes[index]! >> 1;
        if (mark[variable] !== UNSEEN || levelOf[variable] === 0) continue;
        mark[variable] = COVERED;
        marked.push(variable);
        activity[variable]! += bump;
        if (levelOf[variable] === level) pending++;
        else nogood.push(causes[index]!);
      }
      state.meter.spent += 20 + 6 * causes.length;
      do position--;
      while (mark[trail[position]! >> 1] === UNSEEN);
      if (--pending === 0) break;
    }
    nogood[0] = trail[position]!;
    return nogood;
  }

  /** Whether the nogood's other literals imply this one, which can then be left out. */
  private followsFromCovered(literal: number, depth: number): boolean {
    const { state, mark } = this;
    if (depth > MAX_REASON_DEPTH || state.isDecision(literal)) return false;
    const causes = state.reasonFor(literal);
    state.meter.spent += 15 + 2 * causes.length;
    for (let index = 0; index < causes.length; index++) {
      const cause = causes[index]!;
      const variable = cause >> 1;
      if (variable === literal >> 1 || state.levelOf[variable] === 0) continue;
      if (mark[variable] === UNSEEN) {
        mark[variable] = this.followsFromCovered(cause, depth + 1) ? COVERED : NEEDED;
        this.marked.push(variable);
      }
      if (mark[variable] === NEEDED) return false;
    }
    return true;
  }

  private ageActivities(): void {
    this.bump *= ACTIVITY_GROWTH;
    if (this.bump < ACTIVITY_CEILING) return;
    this.activity.set(this.activity.map((activity) => activity / this.bump));
    this.bump = 1;
  }
}
