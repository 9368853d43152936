import type { CatalogueRecipe } from '@tavola/domain/catalogue';
import { MIN_NOTICE_MIN, type CoachingRequest, type Refusal } from '@tavola/domain/coaching';
import { attempt } from './attempt.ts';
import { BUDGETS } from './budgets.ts';
import { menuOf, workOf, type Menu, type Plan } from './menu.ts';
import { polish } from './polish.ts';
import { refuse } from './refusal.ts';

export type Planned = { ok: true; menu: Menu; plan: Plan } | ({ ok: false } & Refusal);

/** The preferred plan for a request, or why there is none, with changes that work. Deterministic. */
export function planMenu(request: CoachingRequest, recipes: readonly CatalogueRecipe[], now: Date): Planned {
  const menu = menuOf(request, recipes, now);
  const work = workOf(menu);
  const hasNotice = menu.earliestMin <= -MIN_NOTICE_MIN;
  const { status, plan } = hasNotice
    ? attempt({ menu, work, budget: BUDGETS.verdict }, {}, 'any')
    : { status: 'infeasible' };
  if (!plan) return { ok: false, ...refuse({ request, recipes, now }, status === 'infeasible') };
  return { ok: true, menu, plan: polish({ menu, work, budget: BUDGETS.polish }, {}, plan) };
}
