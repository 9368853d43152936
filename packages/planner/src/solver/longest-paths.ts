// Closes a sparse graph under longest paths by eliminating nodes, fewest neighbours first, and then putting
// them back in reverse. Recipes are nearly trees, so this takes about 3n² steps where Floyd–Warshall takes n³.
//
// Invariant: eliminating a node links all its neighbours, so distances among the remaining nodes are kept.
import type { Meter } from './meter.ts';
import { NO_PATH } from './network.ts';

/** `time[to] − time[from] ≥ weight`. */
export interface Arc {
  readonly from: number;
  readonly to: number;
  readonly weight: number;
}

/** The matrix of longest paths, row by row, or undefined when the arcs contradict each other. */
export function longestPaths(size: number, arcs: readonly Arc[], meter: Meter): Int32Array | undefined {
  const distance = new Int32Array(size * size).fill(NO_PATH);
  const neighbours: number[][] = [];
  for (let node = 0; node < size; node++) {
    distance[node * size + node] = 0;
    neighbours.push([]);
  }
  const link = (from: number, to: number, weight: number): boolean => {
    const old = distance[from * size + to]!;
    if (weight <= old) return true;
    if (from === to) return false;
    if (old === NO_PATH && distance[to * size + from] === NO_PATH) {
      neighbours[from]!.push(to);
      neighbours[to]!.push(from);
    }
    distance[from * size + to] = weight;
    return weight + distance[to * size + from]! <= 0;
  };
  for (const { from, to, weight } of arcs) if (!link(from, to, weight)) return undefined;

  const remaining = neighbours.map((_, node) => node);
  const eliminated: number[] = [];
  while (remaining.length > 0) {
    const node = takeLeastLinked(remaining, neighbours);
    const around = neighbours[node]!;
    eliminated.push(node);
    meter.spent += 2 * size + 3 * around.length ** 2 + size * around.length;
    for (const from of around) {
      const others = neighbours[from]!;
      others.splice(others.indexOf(node), 1);
      const reach = distance[from * size + node]!;
      if (reach === NO_PATH) continue;
      for (const to of around) {
        const onward = distance[node * size + to]!;
        if (onward !== NO_PATH && !link(from, to, reach + onward)) return undefined;
      }
    }
  }

  const restored: number[] = [];
  for (const node of eliminated.reverse()) {
    for (const via of neighbours[node]!) extend(distance, size, node, via, restored);
    restored.push(node);
  }
  return distance;
}

function takeLeastLinked(remaining: number[], neighbours: readonly number[][]): number {
  let best = 0;
  let fewest = Infinity;
  for (let index = 0; index < remaining.length; index++) {
    const count = neighbours[remaining[index]!]!.length;
    if (count < fewest) {
      fewest = count;
      best = index;
    }
  }
  return remaining.splice(best, 1)[0]!;
}

/** Lengthens the paths between `node` and each of `others` with those that pass through `via`. */
function extend(distance: Int32Array, size: number, node: number, via: number, others: number[]): void {
  const nodeRow = node * size;
  const viaRow = via * size;
  const count = others.length;
  const outward = distance[nodeRow + via]!;
  for (let index = 0; outward !== NO_PATH && index < count; index++) {
    const other = others[index]!;
    const rest = distance[viaRow + other]!;
    if (rest !== NO_PATH && outward + rest > distance[nodeRow + other]!)
      distance[nodeRow + other] = outward + rest;
  }
  const inward = distance[viaRow + node]!;
  for (let index = 0; inward !== NO_PATH && index < count; index++) {
    const otherRow = others[index]! * size;
    const rest = distance[otherRow + via]!;
    if (rest !== NO_PATH && rest + inward > distance[otherRow + node]!)
      distance[otherRow + node] = rest + inward;
  }
}
