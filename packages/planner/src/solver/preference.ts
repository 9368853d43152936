// Ranks open literals. Nothing here affects what is proved, only how soon.
import { NEVER } from './literals.ts';
import { END, ORIGIN } from './model.ts';
import type { State } from './state.ts';

/** More than any slack, so that the guide always wins. */
const GUIDED_BONUS = 2 ** 32;

export class Preference {
  private readonly state: State;
  private readonly margin: number;

  constructor(state: State) {
    this.state = state;
    this.margin = 2 * state.network.between(ORIGIN, END);
  }

  /**
   * How much room the literal's edge would leave. Where no deadline limits it, the room is measured to an
   * imagined one, which favours the order that delays the end least.
   */
  slack(literal: number): number {
    const { from, to, weight } = this.state.literals;
    const { size, distance } = this.state.network;
    const source = from[literal]!;
    const row = to[literal]! * size;
    const back = distance[row + source]!;
    // Row 0 is ORIGIN's.
    const aroundTheEnd = distance[row + END]! - distance[END]! - this.margin + distance[source]!;
    const room = -weight[literal]! - (back > aroundTheEnd ? back : aroundTheEnd);
    return room > 0 ? room : 0;
  }

  /** A literal that the guide's times meet if there is one, and then the one that leaves most room. */
  choose(open: readonly number[], guide: ArrayLike<number> | undefined): number {
    const { from, to, weight } = this.state.literals;
    let best = NEVER;
    let bestScore = -Infinity;
    for (const literal of open) {
      const guided = guide && guide[to[literal]!]! - guide[from[literal]!]! >= weight[literal]!;
      const score = this.slack(literal) + (guided ? GUIDED_BONUS : 0);
      if (score > bestScore) {
        best = literal;
        bestScore = score;
      }
    }
    this.state.meter.spent += 40 + 10 * open.length;
    return best;
  }
}
