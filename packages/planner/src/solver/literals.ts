// The choices that the search can make.
//
// Invariants:
// - A literal stands for one edge, `time[to] − time[from] ≥ weight`.
// - Literals come in pairs, `literal` and `literal ^ 1`; every valid schedule meets exactly one of the two.
//   `literal >> 1` numbers the pair and is called its variable.
// - Each literal is listed at the matrix cell that can refute it, the one from its `to` back to its `from`.
import type { Hold } from './model.ts';

/** The literal that every schedule meets, and its opposite. Neither has an edge. */
export const ALWAYS = 0;
export const NEVER = 1;

export class Literals {
  readonly from: number[] = [0, 0];
  readonly to: number[] = [0, 0];
  readonly weight: number[] = [0, 0];
  /** Heads and links of the lists per cell, which end with ALWAYS. */
  readonly firstAtCell: Int32Array;
  readonly nextAtCell: number[] = [ALWAYS, ALWAYS];
  private readonly size: number;

  constructor(size: number) {
    this.size = size;
    this.firstAtCell = new Int32Array(size * size);
  }

  get count(): number {
    return this.from.length;
  }

  /** The literal for an edge. If it is new, its opposite says only that the edge is broken. */
  edgeOrNot(from: number, to: number, weight: number): number {
    let literal = this.find(from, to, weight);
    if (literal === ALWAYS) {
      literal = this.add(from, to, weight);
      this.add(to, from, 1 - weight);
    }
    return literal;
  }

  /** The literal for `first` ending before `second` begins, whose opposite is the other order. */
  eitherOrder(first: Hold, second: Hold): number {
    const forward = first.endOffset - second.beginOffset;
    const backward = second.endOffset - first.beginOffset;
    let literal = this.find(first.endNode, second.beginNode, forward);
    if (literal === ALWAYS || this.find(second.endNode, first.beginNode, backward) !== (literal ^ 1)) {
      literal = this.add(first.endNode, second.beginNode, forward);
      this.add(second.endNode, first.beginNode, backward);
    }
    return literal;
  }

  /** The newest literal for this edge, or ALWAYS if there is none. */
  private find(from: number, to: number, weight: number): number {
    let literal = this.firstAtCell[to * this.size + from]!;
    while (literal !== ALWAYS && this.weight[literal] !== weight) literal = this.nextAtCell[literal]!;
    return literal;
  }

  private add(from: number, to: number, weight: number): number {
    const literal = this.from.push(from) - 1;
    const cell = to * this.size + from;
    this.to.push(to);
    this.weight.push(weight);
    this.nextAtCell.push(this.firstAtCell[cell]!);
    this.firstAtCell[cell] = literal;
    return literal;
  }
}
