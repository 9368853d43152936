// Moves a valid schedule as early as its order allows. The search also decides that some holds overlap, and
// that the end is late; such choices delay tasks for no reason once the schedule is known.
//
// Invariant: holds that were apart stay apart, and empty ones stay empty, so the result is valid too.
import type { Arc } from './longest-paths.ts';
import type { Meter } from './meter.ts';
import type { Hold } from './model.ts';
import type { Resource } from './resources.ts';

/** The earliest times that meet `arcs` and keep the order of holds in `times`, which must meet `arcs`. */
export function tighten(
  times: Int32Array,
  arcs: readonly Arc[],
  resources: readonly Resource[],
  meter: Meter,
): Int32Array {
  const outgoing = Array.from(times, (): Arc[] => []);
  for (const arc of arcs) outgoing[arc.from]!.push(arc);
  for (const { holds } of resources) {
    for (const arc of orderArcs(times, holds)) outgoing[arc.from]!.push(arc);
    meter.spent += holds.length * (20 + holds.length);
  }

  // Most arcs point forwards in time, so in this order a few passes settle everything.
  const nodes = outgoing.map((_, node) => node).sort((a, b) => times[a]! - times[b]! || a - b);
  const earliest = new Int32Array(times.length);
  const settled = new Uint8Array(times.length);
  while (settled.includes(0)) {
    for (const node of nodes) {
      if (settled[node]) continue;
      settled[node] = 1;
      meter.spent += 4 + 3 * outgoing[node]!.length;
      for (const { to, weight } of outgoing[node]!) {
        if (earliest[node]! + weight <= earliest[to]!) continue;
        earliest[to] = earliest[node]! + weight;
        settled[to] = 0;
      }
    }
  }
  return earliest;
}

/** An arc for each pair of holds that are apart, unless a hold of fixed length between them implies it. */
function orderArcs(times: Int32Array, holds: readonly Hold[]): Arc[] {
  const spans = holds
    .map((hold) => ({
      hold,
      begin: times[hold.beginNode]! + hold.beginOffset,
      end: times[hold.endNode]! + hold.endOffset,
    }))
    .sort((a, b) => b.end - a.end);
  const arcs: Arc[] = [];
  for (const later of spans) {
    let impliedUpTo = -Infinity;
    for (let index = 0; index < spans.length && spans[index]!.end > impliedUpTo; index++) {
      const { hold, begin, end } = spans[index]!;
      if (end > later.begin) continue;
      arcs.push({
        from: hold.endNode,
        to: later.hold.beginNode,
        weight: hold.endOffset - later.hold.beginOffset,
      });
      if (hold.beginNode === hold.endNode) impliedUpTo = Math.max(impliedUpTo, begin);
    }
  }
  return arcs;
}
