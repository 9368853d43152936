// Finds stretches of time that must hold more work than a resource can do. Orders of pairs cannot see this.
//
// Invariant: each hold's window is measured from one anchor node, so the check is sound for any anchor,
// and it works when a deadline is a lag to some task and not a time.
import type { Hold } from './model.ts';
import { NO_PATH } from './network.ts';
import { identityOrder, sortByKey } from './order.ts';
import type { Resource } from './resources.ts';
import type { State } from './state.ts';

/** For each hold of a resource, its earliest beginning, its latest end, and the least work between them. */
interface Windows {
  readonly capacity: number;
  readonly holds: readonly Hold[];
  readonly earliest: Int32Array;
  readonly latest: Int32Array;
  readonly work: number[];
  readonly byEarliest: Int32Array;
  readonly byLatest: Int32Array;
}

export class OverloadCheck {
  private readonly state: State;
  private readonly resources: readonly Windows[];
  private anchor = 0;

  constructor(state: State, resources: readonly Resource[]) {
    this.state = state;
    this.resources = resources
      .filter(({ capacity }) => capacity > 0)
      .map(({ capacity, holds }) => ({
        capacity,
        holds,
        earliest: new Int32Array(holds.length),
        latest: new Int32Array(holds.length),
        work: holds.map(() => 0),
        byEarliest: identityOrder(holds.length),
        byLatest: identityOrder(holds.length),
      }));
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
    for (const windows of this.resources) {
      this.measure(windows);
      const conflict = this.scan(windows);
      if (conflict) return conflict;
    }
    return undefined;
  }

  private measure({ holds, earliest, latest, work, byEarliest, byLatest }: Windows): void {
    const { anchor, state } = this;
    const { size, distance } = state.network;
    const count = holds.length;
    for (let index = 0; index < count; index++) {
      const { amount, beginNode, beginOffset, endNode, endOffset } = holds[index]!;
      const head = distance[anchor * size + beginNode]!;
      const tail = distance[endNode * size + anchor]!;
      const span = distance[beginNode * size + endNode]! + endOffset - beginOffset;
      const counts = head !== NO_PATH && tail !== NO_PATH && span > 0;
      earliest[index] = counts ? head + beginOffset : 0;
      latest[index] = counts ? endOffset - tail : 0;
      work[index] = counts ? amount * span : 0;
    }
    state.meter.spent += 6 * count + sortByKey(byEarliest, earliest) + sortByKey(byLatest, latest);
  }

  /**
   * Admits holds by their latest end. `finish` bounds from above, in units of work, when those admitted could
   * all be done; it is worked out exactly only when it passes the latest end, which keeps the scan near linear.
   */
  private scan(windows: Windows): number[] | undefined {
    const { capacity, earliest, latest, work, byEarliest, byLatest } = windows;
    const count = work.length;
    let finish = -Infinity;
    for (let admitted = 0; admitted < count; admitted++) {
      const newest = byLatest[admitted]!;
      if (work[newest] === 0) continue;
      const deadline = latest[newest]!;
      const release = capacity * earliest[newest]!;
      finish = (finish > release ? finish : release) + work[newest]!;
      if (finish <= capacity * deadline) continue;

      this.state.meter.spent += count;
      finish = -Infinity;
      let total = 0;
      for (let rank = count - 1; rank >= 0; rank--) {
        const hold = byEarliest[rank]!;
        if (latest[hold]! > deadline || work[hold] === 0) continue;
        total += work[hold]!;
        const done = capacity * earliest[hold]! + total;
        if (done > capacity * deadline)
          return this.explain(windows, rank, deadline, Math.ceil(done / capacity) - 1);
        if (done > finish) finish = done;
      }
    }
    return undefined;
  }

  /** Why the holds from `rank` on that end by `deadline` are confined. They overload even up to `tooSoon`. */
  private explain(windows: Windows, rank: number, deadline: number, tooSoon: number): number[] {
    const { holds, earliest, latest, work, byEarliest } = windows;
    const { network } = this.state;
    const opening = earliest[byEarliest[rank]!]!;
    const conflict: number[] = [];
    for (const hold of byEarliest.subarray(rank)) {
      if (latest[hold]! > deadline || work[hold] === 0) continue;
      const { beginNode, beginOffset, endNode, endOffset } = holds[hold]!;
      network.explain(this.anchor, beginNode, opening - beginOffset, conflict);
      network.explain(endNode, this.anchor, endOffset - tooSoon, conflict);
      network.explain(beginNode, endNode, network.between(beginNode, endNode), conflict);
    }
    return conflict;
  }
}
