// Finds where a candidate schedule overbooks a resource.
//
// Invariant: the candidate meets every true literal, so each way out of one of its clashes is open or false.
import { NEVER } from './literals.ts';
import { identityOrder, sortByKey } from './order.ts';
import type { Preference } from './preference.ts';
import type { Resource } from './resources.ts';
import { OPEN, type State } from './state.ts';

/** In a crowd, only this many pairs are weighed for each hold, which keeps a sweep cheap. */
const PAIRS_PER_HOLD = 2;

/** A resource with the spans of its holds in the candidate. */
interface Sweep extends Resource {
  readonly begin: Int32Array;
  readonly end: Int32Array;
  readonly byBegin: Int32Array;
  /** Scratch: the holds that are running at the sweep's moment. */
  readonly running: Int32Array;
}

export class ClashFinder {
  private readonly state: State;
  private readonly preference: Preference;
  private readonly sweeps: readonly Sweep[];
  private tightest: number[] | undefined;
  private leastRoom = Infinity;

  constructor(state: State, preference: Preference, resources: readonly Resource[]) {
    this.state = state;
    this.preference = preference;
    this.sweeps = resources.map((resource) => {
      const count = resource.holds.length;
      return {
        ...resource,
        begin: new Int32Array(count),
        end: new Int32Array(count),
        byBegin: identityOrder(count),
        running: new Int32Array(count),
      };
    });
  }

  /** The ways out of the clash with least room, one of which must hold; undefined if the times are valid. */
  find(times: Int32Array): number[] | undefined {
    this.tightest = undefined;
    this.leastRoom = Infinity;
    for (const sweep of this.sweeps) {
      const { holds, begin, end, byBegin } = sweep;
      const count = holds.length;
      for (let index = 0; index < count; index++) {
        const hold = holds[index]!;
        begin[index] = times[hold.beginNode]! + hold.beginOffset;
        end[index] = times[hold.endNode]! + hold.endOffset;
      }
      this.state.meter.spent += 5 * count + sortByKey(byBegin, begin);
      this.scan(sweep);
    }
    return this.tightest;
  }

  private scan(sweep: Sweep): void {
    const { holds, capacity, before, begin, end, byBegin, running } = sweep;
    const { preference } = this;
    const count = holds.length;
    let runningCount = 0;
    let work = 0;
    for (let rank = 0; rank < count; rank++) {
      const newest = byBegin[rank]!;
      const now = begin[newest]!;
      if (end[newest]! <= now) continue;
      let load = holds[newest]!.amount;
      let kept = 0;
      let pairs = 0;
      for (let slot = 0; slot < runningCount; slot++) {
        const other = running[slot]!;
        if (end[other]! <= now) continue;
        running[kept++] = other;
        load += holds[other]!.amount;
        const literal = before[newest * count + other]!;
        const exclusive = before[other * count + newest] === (literal ^ 1);
        if (!exclusive || ++pairs > PAIRS_PER_HOLD) continue;
        work += 12;
        const room = (preference.slack(literal) + preference.slack(literal ^ 1)) / 2;
        if (room < this.leastRoom) this.keep([literal, literal ^ 1], room);
      }
      work += 2 * runningCount;
      running[kept] = newest;
      runningCount = kept + 1;
      if (load > capacity && pairs === 0) this.considerSet(sweep, runningCount, load);
    }
    this.state.meter.spent += work;
  }

  /** Thins the running holds to a set that only just exceeds the capacity. */
  private considerSet({ holds, capacity, before, running }: Sweep, runningCount: number, load: number): void {
    const members: number[] = [];
    let excess = load - capacity;
    for (let slot = runningCount - 1; slot >= 0; slot--) {
      const hold = running[slot]!;
      // The newest hold stays, or a crowd would yield its oldest members again and again.
      if (slot < runningCount - 1 && holds[hold]!.amount < excess) excess -= holds[hold]!.amount;
      else members.push(hold);
    }
    const ways: number[] = [];
    let openCount = 0;
    let totalRoom = 0;
    for (const first of members) {
      for (const second of members) {
        const literal = before[first * holds.length + second]!;
        if (literal === NEVER || ways.includes(literal)) continue;
        ways.push(literal);
        if (this.state.value[literal] !== OPEN) continue;
        openCount++;
        totalRoom += this.preference.slack(literal);
      }
    }
    this.state.meter.spent += 30 + runningCount + members.length ** 2 * (10 + (ways.length >> 3));
    // A clash with one way out, or none, needs no guess.
    const room = openCount < 2 ? -1 : totalRoom / openCount;
    if (room < this.leastRoom) this.keep(ways, room);
  }

  private keep(ways: number[], room: number): void {
    this.tightest = ways;
    this.leastRoom = room;
  }
}
