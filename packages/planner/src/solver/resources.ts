// Gives every way of keeping two holds apart a literal.
//
// Invariants:
// - Spans that overlap in pairs share a moment. So a set of holds that exceeds a capacity is harmless exactly
//   when one of them ends before one of them begins (before itself, if it is empty).
// - Two holds that are never empty and never fit together share one variable, whose literals are their orders.
import { ALWAYS, NEVER, type Literals } from './literals.ts';
import type { Meter } from './meter.ts';
import type { Hold, Model } from './model.ts';
import type { Network } from './network.ts';

export interface Resource {
  readonly capacity: number;
  readonly holds: readonly Hold[];
  /** At `a * holds.length + b`, the literal for "hold a ends before hold b begins". */
  readonly before: Int32Array;
}

const UNSET = -1;

/** The resources that could be overbooked, with their literals. */
export function buildResources(model: Model, network: Network, literals: Literals, meter: Meter): Resource[] {
  const resources: Resource[] = [];
  for (const { capacity, holds: all } of model.resources) {
    const holds = all.filter(
      (hold) =>
        hold.amount > 0 && network.between(hold.endNode, hold.beginNode) < hold.endOffset - hold.beginOffset,
    );
    if (holds.reduce((sum, hold) => sum + hold.amount, 0) <= capacity) continue;
    resources.push({ capacity, holds, before: new Int32Array(holds.length ** 2).fill(UNSET) });
    meter.spent += 12 * holds.length ** 2;
  }
  // Exclusive pairs go first, so that another resource reuses their stronger literals.
  for (const resource of resources) addExclusivePairs(resource, network, literals);
  for (const resource of resources) addOtherOrders(resource, network, literals);
  return resources;
}

function addExclusivePairs(
  { capacity, holds, before }: Resource,
  network: Network,
  literals: Literals,
): void {
  const { size, distance } = network;
  const count = holds.length;
  const neverEmpty = holds.map(
    (hold) => network.between(hold.beginNode, hold.endNode) > hold.beginOffset - hold.endOffset,
  );
  for (let a = 0; a < count; a++) {
    if (!neverEmpty[a]) continue;
    const hold = holds[a]!;
    const { amount, beginNode, beginOffset, endNode, endOffset } = hold;
    before[a * count + a] = NEVER;
    for (let b = 0; b < a; b++) {
      const other = holds[b]!;
      if (amount + other.amount <= capacity || !neverEmpty[b]) continue;
      let literal;
      if (distance[endNode * size + other.beginNode]! >= endOffset - other.beginOffset) literal = ALWAYS;
      else if (distance[other.endNode * size + beginNode]! >= other.endOffset - beginOffset) literal = NEVER;
      else literal = literals.eitherOrder(hold, other);
      before[a * count + b] = literal;
      before[b * count + a] = literal ^ 1;
    }
  }
}

function addOtherOrders({ holds, before }: Resource, network: Network, literals: Literals): void {
  const { size, distance } = network;
  const count = holds.length;
  for (let pair = before.indexOf(UNSET); pair >= 0; pair = before.indexOf(UNSET, pair)) {
    const { endNode, endOffset } = holds[Math.floor(pair / count)]!;
    const { beginNode, beginOffset } = holds[pair % count]!;
    const weight = endOffset - beginOffset;
    if (distance[endNode * size + beginNode]! >= weight) before[pair] = ALWAYS;
    else if (distance[beginNode * size + endNode]! + weight > 0) before[pair] = NEVER;
    else before[pair] = literals.edgeOrNot(endNode, beginNode, weight);
  }
}
