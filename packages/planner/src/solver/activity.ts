// Remembers which variables caused the latest conflicts, so that the search settles the hard part first.
//
// Invariant: a variable has a score above zero exactly when it is in `recent`.
import { OPEN, type State } from './state.ts';

/** Each conflict leaves this share of every score. */
const DECAY = 0.87;
/** A variable that has figured in none of the last ten or so conflicts falls below this, and is forgotten. */
const FORGET_BELOW = 0.25;

export class Activity {
  private readonly state: State;
  private readonly score: Float64Array;
  private recent: number[] = [];

  constructor(state: State) {
    this.state = state;
    this.score = new Float64Array(state.levelOf.length);
  }

  recordConflict(variables: readonly number[]): void {
    const { score } = this;
    const recent = variables.filter((variable) => score[variable] === 0);
    for (const variable of this.recent) score[variable]! *= DECAY;
    for (const variable of variables) score[variable]! += 1;
    for (const variable of this.recent) {
      if (score[variable]! < FORGET_BELOW) score[variable] = 0;
      else recent.push(variable);
    }
    this.state.meter.spent += 4 * (this.recent.length + variables.length);
    this.recent = recent;
  }

  /** Both literals of the open variable with the highest score, if any has one. */
  hottestChoice(): number[] | undefined {
    const { score, recent } = this;
    const { value, meter } = this.state;
    let best = 0;
    let bestScore = 0;
    for (let index = 0; index < recent.length; index++) {
      const variable = recent[index]!;
      if (value[2 * variable] !== OPEN || score[variable]! <= bestScore) continue;
      best = variable;
      bestScore = score[variable]!;
    }
    meter.spent += recent.length;
    return bestScore > 0 ? [2 * best, 2 * best + 1] : undefined;
  }
}
