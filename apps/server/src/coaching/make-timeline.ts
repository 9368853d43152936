import type { CatalogueRecipe } from '@tavola/domain/catalogue';
import type { CoachingRequest, Refusal, Timeline } from '@tavola/domain/coaching';
import { planMenu, scheduleOf, validatePlan } from '@tavola/planner';

/** The solver's timeline, passed by the validator, or the reason why there is none. */
export function makeTimeline(
  owner: Pick<Timeline, 'id' | 'uid'>,
  request: CoachingRequest,
  recipes: CatalogueRecipe[],
  now: Date,
): { timeline: Timeline } | { refusal: Refusal } {
  const planned = planMenu(request, recipes, now);
  if (!planned.ok)
    return { refusal: { code: planned.code, message: planned.message, changes: planned.changes } };
  const [fault] = validatePlan(planned.menu, planned.plan);
  if (fault) throw new Error(`The solver made an invalid plan: ${fault.message}`);
  const schedule = scheduleOf(planned.menu, planned.plan);
  return {
    timeline: {
      ...owner,
      request,
      status: 'ready',
      madeBy: 'solver',
      createdAt: now.toISOString(),
      ...schedule,
    },
  };
}
