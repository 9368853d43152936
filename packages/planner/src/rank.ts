import { KEEPS_MIN, phasesOf, SPARE_MIN } from './leeway.ts';
import {
  endOf,
  handsOf,
  overlap,
  startOf,
  waitOf,
  workOf,
  type Job,
  type Menu,
  type Period,
  type Plan,
  type Work,
} from './menu.ts';

/** How long a finished dish stands past its best before it goes to the table. */
export const excessOf = (plan: Plan, serving: Job): number =>
  Math.max(0, (plan.sittings[serving.sitting] ?? 0) - endOf(plan, serving) - serving.dish.keepsMin);

/** The stretches of at least five minutes, between the first task and `until`, in which no step needs a cook. */
export function breaksOf(work: Work, plan: Plan, until: number): Period[] {
  const busy = work.jobs.map((job) => handsOf(plan, job)).filter(({ start, end }) => start < end);
  return [...new Set(busy.map(({ end }) => end))]
    .map((start) => ({
      start,
      end: Math.min(until, ...busy.filter((other) => other.start >= start).map((other) => other.start)),
    }))
    .filter((free) => free.end - free.start >= SPARE_MIN && !busy.some((other) => overlap(other, free)))
    .sort((a, b) => a.start - b.start);
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function costsOf(work: Work, plan: Plan): number[] {
  const excesses = work.jobs.filter(({ serves }) => serves).map((job) => excessOf(plan, job));
  const { rush, ahead } = phasesOf(work, plan.sittings, KEEPS_MIN);
  const firstStart = Math.min(...work.jobs.map((job) => startOf(plan, job)));
  const spareAt =
    breaksOf(work, plan, Math.min(...rush.map((job) => startOf(plan, job)))).at(-1)?.end ?? firstStart;
  return [
    Math.max(...excesses),
    plan.sittings.at(-1) ?? 0,
    sum(excesses),
    sum(ahead.filter((job) => startOf(plan, job) >= spareAt).map(({ handsMin }) => handsMin)),
    -firstStart,
    sum(work.links.map((link) => waitOf(plan, link))),
  ];
}

/**
 * Negative when valid plan `a` is the better one. In order: dishes at their best and on time; work that keeps done
 * ahead of five spare minutes before the final rush; the latest start; food that waits least.
 */
export function comparePlans(menu: Menu, a: Plan, b: Plan): number {
  const work = workOf(menu);
  const costsOfB = costsOf(work, b);
  return (
    costsOf(work, a)
      .map((cost, place) => cost - (costsOfB[place] ?? 0))
      .find((difference) => difference !== 0) ?? 0
  );
}
