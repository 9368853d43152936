// Learns from dead ends, as a SAT solver does.
//
// Invariants:
// - Every nogood holds in all schedules that beat the best so far, so none has to be taken back.
// - A learned nogood has one literal from the conflict's level, so it forces a new value after the jump back.
import type { Activity } from './activity.ts';
import { ALWAYS } from './literals.ts';
import type { Nogood, State } from './state.ts';

const FIRST_NOGOOD_LIMIT = 1000;
const NOGOOD_LIMIT_STEP = 100;

export class Learner {
  private readonly state: State;
  private readonly activity: Activity;
  private readonly seen: Uint8Array;
  private nogoods: Nogood[] = [];
  private nogoodLimit = FIRST_NOGOOD_LIMIT;

  constructor(state: State, activity: Activity) {
    this.state = state;
    this.activity = activity;
    this.seen = new Uint8Array(state.levelOf.length);
  }

  /** Backs out of a conflict among true literals. False if it rests on facts alone: no schedule is left. */
  resolve(conflict: readonly number[]): boolean {
    const { state } = this;
    let level = 0;
    for (const literal of conflict) level = Math.max(level, state.levelOf[literal >> 1]!);
    if (level === 0) return false;
    state.backtrack(level);
    this.adopt(this.traceToOneLiteral(conflict));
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

  /** Replaces the current level's literals by their reasons, newest first, until one is left. It goes first. */
  private traceToOneLiteral(conflict: readonly number[]): Nogood {
    const { state, seen } = this;
    const { levelOf, trail, level } = state;
    const nogood = [ALWAYS];
    const involved: number[] = [];
    let pending = 0;
    let position = state.trailLength;
    for (let causes = conflict; ; causes = state.reasonFor(trail[position]!)) {
      for (let index = 0; index < causes.length; index++) {
        const variable = causes[index]! >> 1;
        if (seen[variable] || levelOf[variable] === 0) continue;
        seen[variable] = 1;
        involved.push(variable);
        if (levelOf[variable] === level) pending++;
        else nogood.push(causes[index]!);
      }
      state.meter.spent += 20 + 6 * causes.length;
      do position--;
      while (!seen[trail[position]! >> 1]);
      if (--pending === 0) break;
    }
    nogood[0] = trail[position]!;
    for (const variable of involved) seen[variable] = 0;
    this.activity.recordConflict(involved);
    return nogood;
  }
}
