// Finds stretches of time that must hold more work than a resource can do. Orders of pairs cannot see this.
//
// Invariant: each hold's window is measured from one anchor node, so the check is sound for any anchor,
// and it works when a deadline is a lag to some task and not a time.
import { NO_PATH } from './network.ts';
import { shortestSpan, type Resource } from './resources.ts';
import type { State } from './state.ts';

interface Window {
  readonly hold: Resource['holds'][number];
  earliest: number;
  latest: number;
  work: number;
}

export class OverloadCheck {
  private readonly state: State;
  private readonly resources: { capacity: number; byEarliest: Window[]; byLatest: Window[] }[];
  private anchor = 0;

  constructor(state: State, resources: readonly Resource[]) {
    this.state = state;
    this.resources = resources.map(({ capacity, holds }) => {
      const windows = holds.map((hold) => ({ hold, earliest: 0, latest: 0, work: 0 }));
      return { capacity, byEarliest: windows, byLatest: [...windows] };
    });
  }

  /** Anchors on the node that the others are most tightly tied to. */
  chooseAnchor(): void {
    const { size, distance } = this.state.network;
    let tightest = -Infinity;
    for (let node = 0; node < size; node++) {
      let tightness = 0;
      for (let other = 0; other < size; other++) {
        tightness += distance[node * size + other]! + distance[other * size + node]!;
      }
      if (tightness > tightest) {
        tightest = tightness;
        this.anchor = node;
      }
    }
    this.state.meter.spent += size * size;
  }

  /** True literals that together overload a resource, if there are any. */
  findConflict(): number[] | undefined {
    const { network, meter } = this.state;
    const { size, distance } = network;
    const { anchor } = this;
    for (const { capacity, byEarliest, byLatest } of this.resources) {
      const count = byEarliest.length;
      for (let index = 0; index < count; index++) {
        const window = byEarliest[index]!;
        const { hold } = window;
        const head = distance[anchor * size + hold.beginNode]!;
        const tail = distance[hold.endNode * size + anchor]!;
        window.earliest = head + hold.beginOffset;
        window.latest = hold.endOffset - tail;
        window.work =
          head === NO_PATH || tail === NO_PATH ? 0 : hold.amount * Math.max(0, shortestSpan(hold, network));
      }
      byEarliest.sort((a, b) => b.earliest - a.earliest);
      byLatest.sort((a, b) => a.latest - b.latest);
      meter.spent += count * (20 + count);
      for (let last = 0; last < count; last++) {
        const { latest } = byLatest[last]!;
        let work = 0;
        for (let index = 0; index < count; index++) {
          const window = byEarliest[index]!;
          if (window.latest > latest || window.work === 0) continue;
          work += window.work;
          if (capacity > 0 && work > capacity * (latest - window.earliest)) {
            const inside = byEarliest.slice(0, index + 1).filter((w) => w.latest <= latest && w.work > 0);
            return this.explain(inside, window.earliest, window.earliest + Math.ceil(work / capacity) - 1);
          }
        }
      }
    }
    return undefined;
  }

  private explain(inside: readonly Window[], earliest: number, latest: number): number[] {
    const { network } = this.state;
    const conflict: number[] = [];
    for (const { hold } of inside) {
      network.explain(this.anchor, hold.beginNode, earliest - hold.beginOffset, conflict);
      network.explain(hold.endNode, this.anchor, hold.endOffset - latest, conflict);
      network.explain(hold.beginNode, hold.endNode, network.between(hold.beginNode, hold.endNode), conflict);
    }
    return conflict;
  }
}
