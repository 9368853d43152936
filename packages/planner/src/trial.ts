import type { CatalogueRecipe } from '@tavola/domain/catalogue';
import {
  DAY_MIN,
  MIN_NOTICE_MIN,
  MINUTE_MS,
  type Change,
  type CoachingRequest,
} from '@tavola/domain/coaching';
import { attempt, type Attempt } from './attempt.ts';
import { BUDGETS } from './budgets.ts';
import { instantAt, menuOf, workOf, type Menu } from './menu.ts';
import type { Goals } from './model.ts';

// Questions about a refused request: would it work with this change, and from when?

export interface Trial {
  request: CoachingRequest;
  recipes: readonly CatalogueRecipe[];
  now: Date;
}

/** A suggested time must still work once the cook has read it and tapped Generate. */
const MARGIN_MS = 3 * MINUTE_MS;
const ROUND_MS = 5 * MINUTE_MS;
const LONG_AGO = new Date(0);

export const changed = (trial: Trial, change: Change): Trial => ({
  ...trial,
  request: { ...trial.request, ...change },
});
export const withNotice = (trial: Trial): Trial => ({ ...trial, now: LONG_AGO });
/** With the clock out of the way, only the kitchen can stop a menu. */
export const timeless = (trial: Trial): Trial => withNotice(changed(trial, { allowNight: true, away: [] }));

const menuFor = ({ request, recipes, now }: Trial): Menu => menuOf(request, recipes, now);

export function statusOf(trial: Trial, goals: Goals = {}): Attempt['status'] {
  const menu = menuFor(trial);
  if (menu.earliestMin > -MIN_NOTICE_MIN) return 'infeasible';
  return attempt({ menu, work: workOf(menu), budget: BUDGETS.polish }, goals, 'any').status;
}

export const works = (trial: Trial, goals?: Goals): boolean =>
  ['feasible', 'optimal'].includes(statusOf(trial, goals));

const worksAt = (trial: Trial, instantMs: number): boolean =>
  works(changed(trial, { targetTime: new Date(instantMs).toISOString() }));

/** The earliest time after the target that works and, if that is hours later, the first day on which the same hour does. */
export function laterTimes(asked: Trial): Change[] {
  const now = new Date(asked.now.getTime() + MARGIN_MS);
  const targetMs = Date.parse(asked.request.targetTime);
  const fromMs = Math.max(targetMs, now.getTime() + MIN_NOTICE_MIN * MINUTE_MS);
  const trial = { ...changed(asked, { targetTime: new Date(fromMs).toISOString() }), now };
  const menu = menuFor(trial);
  const { plan } = attempt(
    { menu, work: workOf(menu), budget: BUDGETS.polish },
    { mayBeLate: true },
    'earliest-serving',
  );
  if (!plan) return [];

  // The solver's sitting may be up to ten minutes after a target that works, and rounding may land on one that does not.
  const foundMs = Math.max(fromMs, instantAt(trial.request, (plan.sittings[0] ?? 0) - 10));
  const roundedMs = Math.ceil(foundMs / ROUND_MS) * ROUND_MS;
  const earliestMs = [0, 1, 2, 3, 6, 12]
    .map((steps) => roundedMs + steps * ROUND_MS)
    .find((time) => worksAt(trial, time));
  const dayMs = DAY_MIN * MINUTE_MS;
  const sameHourMs = targetMs + Math.ceil((foundMs - targetMs) / dayMs) * dayMs;
  const farOff = earliestMs === undefined || earliestMs - targetMs > dayMs / 12;
  const laterDayMs = farOff
    ? [sameHourMs, sameHourMs + dayMs].find((time) => time !== earliestMs && worksAt(trial, time))
    : undefined;
  return [earliestMs, laterDayMs].flatMap((time) =>
    time === undefined ? [] : [{ targetTime: new Date(time).toISOString() }],
  );
}
