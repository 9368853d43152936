// Gives every way of keeping two holds apart a literal.
//
// Invariants:
// - Spans that overlap in pairs share a moment. So a set of holds that exceeds a capacity is harmless exactly
//   when one of them ends before one of them begins (before itself, if it is empty).
// - Two holds that are never empty and never fit together share one variable, whose literals are their orders.
import { ALWAYS, NEVER, type Literals } from './literals.ts';
import type { Meter } from './meter.ts';
import type { Hold, Model } from './model.ts';
import { NO_PATH, type Network } from './network.ts';

export interface Resource {
  readonly capacity: number;
  readonly holds: readonly Hold[];
  /** At `a * holds.length + b`, the literal for "hold a ends before hold b begins". */
  readonly before: Int32Array;
}

/** The least that the hold can last; far below zero when nothing bounds it. */
export function shortestSpan(hold: Hold, network: Network): number {
  const gap = network.between(hold.beginNode, hold.endNode);
  return gap === NO_PATH ? NO_PATH : gap + hold.endOffset - hold.beginOffset;
}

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

const UNSET = -1;

function addExclusivePairs(
  { capacity, holds, before }: Resource,
  network: Network,
  literals: Literals,
): void {
  const { size, distance } = network;
  const count = holds.length;
  const lasting = holds.map((hold) => shortestSpan(hold, network) > 0);
  for (let a = 0; a < count; a++) {
    if (!lasting[a]) continue;
    const { amount, beginNode, beginOffset, endNode, endOffset } = holds[a]!;
    for (let b = 0; b < a; b++) {
      const other = holds[b]!;
      if (amount + other.amount <= capacity || !lasting[b]) continue;
      const forward = endOffset - other.beginOffset;
      const backward = other.endOffset - beginOffset;
      let literal;
      if (distance[endNode * size + other.beginNode]! >= forward) literal = ALWAYS;
      else if (distance[other.endNode * size + beginNode]! >= backward) literal = NEVER;
      else {
        literal = literals.find(endNode, other.beginNode, forward);
        if (literal === undefined || !isEdge(literals, literal ^ 1, other.endNode, beginNode, backward)) {
          literal = literals.add(endNode, other.beginNode, forward);
          literals.add(other.endNode, beginNode, backward);
        }
      }
      before[a * count + b] = literal;
      before[b * count + a] = literal ^ 1;
    }
  }
}

function isEdge(literals: Literals, literal: number, from: number, to: number, weight: number): boolean {
  return (
    literals.from[literal] === from && literals.to[literal] === to && literals.weight[literal] === weight
  );
}

function addOtherOrders({ holds, before }: Resource, network: Network, literals: Literals): void {
  const { size, distance } = network;
  for (let pair = before.indexOf(UNSET); pair >= 0; pair = before.indexOf(UNSET, pair)) {
    const { endNode, endOffset } = holds[Math.floor(pair / holds.length)]!;
    const { beginNode, beginOffset } = holds[pair % holds.length]!;
    const weight = endOffset - beginOffset;
    let literal;
    if (distance[endNode * size + beginNode]! >= weight) literal = ALWAYS;
    else if (distance[beginNode * size + endNode]! + weight > 0) literal = NEVER;
    else literal = literals.find(endNode, beginNode, weight);
    if (literal === undefined) {
      literal = literals.add(endNode, beginNode, weight);
      literals.add(beginNode, endNode, 1 - weight);
    }
    before[pair] = literal;
  }
}
