// The literals chosen so far, and everything that follows from them.
//
// Invariants, whenever `propagate` has found no conflict:
// - The edge of every true literal is in the network, and every literal that the network refutes is false.
// - No nogood has all its literals true, or all but one with the last still open.
// - Level 0 holds facts. Each later level starts with one decision, and the rest of it has reasons.
import { ALWAYS, type Literals } from './literals.ts';
import type { Meter } from './meter.ts';
import type { Network } from './network.ts';

/** Literals that cannot all be true. The first two are watched. */
export type Nogood = number[];

export const TRUE = 1;
export const FALSE = -1;
export const OPEN = 0;

const NO_LABEL = ALWAYS;
/** Room for the literals that `openLiteral` adds during the search. */
const SPARE_VARIABLES = 128;

export class State {
  readonly network: Network;
  readonly literals: Literals;
  readonly meter: Meter;
  /** TRUE, FALSE or OPEN for each literal. */
  readonly value: Int8Array;
  /** For each variable that has a value, the level that gave it. */
  readonly levelOf: Int32Array;
  /** The true literals, oldest first, are `trail[0 … trailLength)`. */
  readonly trail: Int32Array;
  trailLength = 0;
  level = 0;

  private propagated = 0;
  private readonly levelStarts: { trailLength: number; edgeCount: number }[] = [];
  /** The nogood that forced each variable; none if the network did, or a decision. */
  private readonly forcedBy: (Nogood | undefined)[];
  private readonly watchers: (Nogood[] | undefined)[];

  constructor(network: Network, literals: Literals, meter: Meter) {
    const variables = literals.count / 2 + SPARE_VARIABLES;
    this.network = network;
    this.literals = literals;
    this.meter = meter;
    this.value = new Int8Array(2 * variables);
    this.levelOf = new Int32Array(variables);
    this.trail = new Int32Array(variables);
    this.forcedBy = new Array<undefined>(variables).fill(undefined);
    this.watchers = new Array<undefined>(2 * variables).fill(undefined);
    this.value[ALWAYS] = TRUE;
    this.value[ALWAYS ^ 1] = FALSE;
  }

  /** Draws the first conclusions from the lags. False if there is no schedule. */
  start(): boolean {
    const { network, value } = this;
    const { from, to, weight, count } = this.literals;
    const { size, distance } = network;
    for (let literal = 2; literal < count; literal++) {
      if (distance[to[literal]! * size + from[literal]!]! + weight[literal]! <= 0) continue;
      if (value[literal] === TRUE) return false;
      this.assign(literal ^ 1, undefined);
    }
    this.meter.spent += 2 * count;
    return true;
  }

  decide(literal: number): void {
    if (this.level === 0) this.network.commit();
    this.levelStarts[this.level++] = { trailLength: this.trailLength, edgeCount: this.network.edgeCount };
    this.assign(literal, undefined);
  }

  /** At level 0, an open literal for an edge that is neither implied nor refuted; none once room runs out. */
  openLiteral(from: number, to: number, weight: number): number | undefined {
    const { literals, value } = this;
    const literal = literals.count < value.length ? literals.edgeOrNot(from, to, weight) : ALWAYS;
    return value[literal] === OPEN ? literal : undefined;
  }

  /** At level 0, adds an edge for good. False if that leaves no schedule. */
  addFact(from: number, to: number, weight: number): boolean {
    if (this.network.between(to, from) + weight > 0) return false;
    return this.addEdge(from, to, weight, NO_LABEL) === undefined;
  }

  /** Keeps a nogood whose first literal is open and whose others are true, the newest second. */
  enforce(nogood: Nogood): void {
    if (nogood.length > 1) this.watch(nogood);
    this.assign(nogood[0]! ^ 1, nogood);
  }

  /** At level 0, replaces all nogoods. */
  keepOnly(nogoods: readonly Nogood[]): void {
    this.watchers.fill(undefined);
    for (const nogood of nogoods) this.watch(nogood);
  }

  backtrack(level: number): void {
    if (level >= this.level) return;
    const { trail, value } = this;
    const { trailLength, edgeCount } = this.levelStarts[level]!;
    for (let index = this.trailLength - 1; index >= trailLength; index--) {
      const literal = trail[index]!;
      value[literal] = OPEN;
      value[literal ^ 1] = OPEN;
    }
    this.trailLength = this.propagated = trailLength;
    this.level = level;
    this.network.undo(edgeCount);
  }

  /** Follows up the new literals. Returns true literals that contradict each other, if it meets any. */
  propagate(): readonly number[] | undefined {
    const { trail, watchers } = this;
    const { from, to, weight } = this.literals;
    const { size, distance } = this.network;
    while (this.propagated < this.trailLength) {
      const literal = trail[this.propagated++]!;
      let conflict = watchers[literal] && this.visitWatchers(literal);
      if (!conflict && distance[from[literal]! * size + to[literal]!]! < weight[literal]!) {
        conflict = this.addEdge(from[literal]!, to[literal]!, weight[literal]!, literal);
      }
      if (conflict) return conflict;
    }
    return undefined;
  }

  /** The older true literals that forced this one. The list may also hold the literal's own opposite. */
  reasonFor(literal: number): readonly number[] {
    return (this.forcedBy[literal >> 1] ??= this.refutation(literal ^ 1));
  }

  /** The literal, with the true literals whose edges rule it out. */
  private refutation(literal: number): Nogood {
    const { from, to, weight } = this.literals;
    const nogood = [literal];
    this.network.explain(to[literal]!, from[literal]!, 1 - weight[literal]!, nogood);
    return nogood;
  }

  private assign(literal: number, reason: Nogood | undefined): void {
    this.value[literal] = TRUE;
    this.value[literal ^ 1] = FALSE;
    this.levelOf[literal >> 1] = this.level;
    this.forcedBy[literal >> 1] = reason;
    this.trail[this.trailLength++] = literal;
    this.meter.spent += 8;
  }

  private addEdge(from: number, to: number, edgeWeight: number, label: number): Nogood | undefined {
    const { network, value } = this;
    const { firstAtCell, nextAtCell, weight } = this.literals;
    network.assume(from, to, edgeWeight, label);
    const { raised, raisedCount, distance } = network;
    for (let index = 0; index < raisedCount; index++) {
      const cell = raised[index]!;
      for (let literal = firstAtCell[cell]!; literal !== ALWAYS; literal = nextAtCell[literal]!) {
        if (value[literal] === FALSE || distance[cell]! + weight[literal]! <= 0) continue;
        if (value[literal] === TRUE) return this.refutation(literal);
        this.assign(literal ^ 1, undefined);
      }
    }
    return undefined;
  }

  private watch(nogood: Nogood): void {
    (this.watchers[nogood[0]!] ??= []).push(nogood);
    (this.watchers[nogood[1]!] ??= []).push(nogood);
  }

  private visitWatchers(literal: number): Nogood | undefined {
    const { value, watchers } = this;
    const list = watchers[literal]!;
    let conflict: Nogood | undefined;
    let kept = 0;
    let work = 0;
    for (let index = 0; index < list.length; index++) {
      const nogood = list[index]!;
      const other = nogood[0] === literal ? nogood[1]! : nogood[0]!;
      if (conflict || value[other] === FALSE) {
        list[kept++] = nogood;
        continue;
      }
      let spare = 2;
      while (spare < nogood.length && value[nogood[spare]!] === TRUE) spare++;
      work += spare + 4;
      if (spare < nogood.length) {
        const replacement = nogood[spare]!;
        nogood[0] = other;
        nogood[1] = replacement;
        nogood[spare] = literal;
        (watchers[replacement] ??= []).push(nogood);
        continue;
      }
      list[kept++] = nogood;
      if (value[other] === TRUE) conflict = nogood;
      else this.assign(other ^ 1, nogood);
    }
    this.meter.spent += work + 3 * list.length;
    if (kept < list.length) list.length = kept;
    return conflict;
  }
}
