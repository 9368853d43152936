// Finds where the candidate schedule overbooks a resource, and picks the order to try next.
//
// Invariant: the candidate meets every true literal, so each way out of one of its clashes is open or false.
import type { Learner } from './learner.ts';
import { NEVER } from './literals.ts';
import { END, ORIGIN } from './model.ts';
import type { Resource } from './resources.ts';
import { OPEN, type State } from './state.ts';

export class Brancher {
  /** Times per node whose order is preferred; NaN where there is no preference. */
  guide: ArrayLike<number>;

  private readonly state: State;
  private readonly learner: Learner;
  private readonly sweeps: { resource: Resource; byBegin: Int32Array; begin: Int32Array; end: Int32Array }[];
  private readonly active: Int32Array;
  private readonly horizon: number;
  private urgent: number[] | undefined;
  private urgency = 0;

  constructor(state: State, learner: Learner, resources: readonly Resource[], guide: ArrayLike<number>) {
    this.state = state;
    this.learner = learner;
    this.guide = guide;
    this.sweeps = resources.map((resource) => ({
      resource,
      byBegin: Int32Array.from(resource.holds, (_, index) => index),
      begin: new Int32Array(resource.holds.length),
      end: new Int32Array(resource.holds.length),
    }));
    this.active = new Int32Array(Math.max(0, ...resources.map(({ holds }) => holds.length)));
    this.horizon = 2 * state.network.between(ORIGIN, END);
  }

  /** The ways out of the most urgent clash, one of which must hold; undefined if the schedule is valid. */
  findClash(times: Int32Array): number[] | undefined {
    this.urgent = undefined;
    this.urgency = -1;
    const { active } = this;
    for (const { resource, byBegin, begin, end } of this.sweeps) {
      const { holds, capacity, before } = resource;
      const count = holds.length;
      let work = 5 * count;
      for (let index = 0; index < count; index++) {
        const at = byBegin[index]!;
        const hold = holds[at]!;
        const time = (begin[at] = times[hold.beginNode]! + hold.beginOffset);
        end[at] = times[hold.endNode]! + hold.endOffset;
        let place = index;
        for (; place > 0 && begin[byBegin[place - 1]!]! > time; place--) byBegin[place] = byBegin[place - 1]!;
        byBegin[place] = at;
        work += index - place;
      }
      let activeCount = 0;
      for (let index = 0; index < count; index++) {
        const at = byBegin[index]!;
        const time = begin[at]!;
        if (end[at]! <= time) continue;
        const { amount } = holds[at]!;
        let load = amount;
        let kept = 0;
        let paired = false;
        work += 2 * activeCount;
        for (let slot = 0; slot < activeCount; slot++) {
          const other = active[slot]!;
          if (end[other]! <= time) continue;
          active[kept++] = other;
          load += holds[other]!.amount;
          const literal = before[at * count + other]!;
          if ((literal ^ 1) !== before[other * count + at]) continue;
          paired = true;
          work += 8;
          const urgency = this.weigh(literal) / (2 + Math.min(this.slack(literal), this.slack(literal ^ 1)));
          if (urgency > this.urgency) {
            this.urgency = urgency;
            this.urgent = [literal, literal ^ 1];
          }
        }
        if (load > capacity && !paired) this.considerSet(resource, at, kept);
        active[kept] = at;
        activeCount = kept + 1;
      }
      this.state.meter.spent += work;
    }
    return this.urgent;
  }

  /** Of open literals, one that the guide meets, and of those the one that leaves most room. */
  choose(open: readonly number[]): number {
    const { from, to, weight } = this.state.literals;
    let best = NEVER;
    let bestScore = -Infinity;
    for (const literal of open) {
      const guided = this.guide[to[literal]!]! - this.guide[from[literal]!]! >= weight[literal]!;
      const score = this.slack(literal) + (guided ? 2 ** 32 : 0);
      if (score > bestScore) {
        best = literal;
        bestScore = score;
      }
    }
    return best;
  }

  private considerSet({ holds, capacity, before }: Resource, newest: number, activeCount: number): void {
    const members = [newest];
    let load = holds[newest]!.amount;
    for (let slot = 0; slot < activeCount; slot++) {
      members.push(this.active[slot]!);
      load += holds[this.active[slot]!]!.amount;
    }
    for (let slot = activeCount; slot >= 0; slot--) {
      const { amount } = holds[members[slot]!]!;
      if (load - amount <= capacity) continue;
      load -= amount;
      members.splice(slot, 1);
    }
    const ways: number[] = [];
    let weight = 0;
    let room = 0;
    let open = 0;
    for (const a of members) {
      for (const b of members) {
        const literal = before[a * holds.length + b]!;
        if (literal === NEVER || ways.includes(literal)) continue;
        ways.push(literal);
        if (this.state.value[literal] !== OPEN) continue;
        open++;
        weight += this.weigh(literal);
        room += this.slack(literal);
      }
    }
    this.state.meter.spent += 30 + 10 * members.length ** 2;
    const urgency = open < 2 ? Infinity : weight / open / (2 + room / open);
    if (urgency > this.urgency) {
      this.urgency = urgency;
      this.urgent = ways;
    }
  }

  private weigh(literal: number): number {
    return this.learner.activity[literal >> 1]! / this.learner.bump + 0.01;
  }

  private slack(literal: number): number {
    const { from, to, weight } = this.state.literals;
    const { size, distance } = this.state.network;
    const row = to[literal]! * size;
    const tail = distance[row + END]! + distance[from[literal]!]! - this.horizon - distance[END]!;
    return Math.max(0, -weight[literal]! - Math.max(distance[row + from[literal]!]!, tail));
  }
}
