import { unknownSwaps, type CatalogueRecipe } from '@tavola/domain/catalogue';
import type { CoachingRequest, Timeline } from '@tavola/domain/coaching';
import { and, eq, type SQL } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { users } from '../accounts/tables.ts';
import { throttle } from '../accounts/throttle.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import { makeTimeline } from './make-timeline.ts';
import { timelines } from './tables.ts';
import { chargeUse } from './uses.ts';

const PLANS_PER_MINUTE = 120;

export const ownTimeline = (userId: string, id: string): SQL | undefined =>
  and(eq(timelines.userId, userId), eq(timelines.id, id));

function recipesOf({ catalogue }: ServerContext, { courses }: CoachingRequest): CatalogueRecipe[] {
  return courses.map(({ course, recipeId, swaps = {} }) => {
    const recipe = catalogue.recipe(recipeId);
    if (!recipe) throw new ApiError(422, 'not_found', `There is no recipe "${recipeId}".`);
    if (recipe.course !== course)
      throw new ApiError(
        422,
        'invalid_request',
        `The course of "${recipeId}" is ${recipe.course}, not ${course}.`,
      );
    const [unknown] = unknownSwaps(recipe, swaps);
    if (unknown)
      throw new ApiError(422, 'invalid_request', `"${recipeId}" has no such swap for "${unknown}".`);
    return recipe;
  });
}

/** Plans for free, then charges and stores in one transaction. The same id always gives the same timeline. */
export async function generate(
  context: ServerContext,
  userId: string,
  id: string,
  request: CoachingRequest,
): Promise<ReturnType<typeof makeTimeline>> {
  const { db, clock } = context;
  const now = clock();
  const requestHash = createHash('sha256').update(JSON.stringify(request)).digest('base64url');

  async function alreadyMade(tx: Database): Promise<{ timeline: Timeline } | undefined> {
    const [row] = await tx.select().from(timelines).where(ownTimeline(userId, id));
    if (!row) return undefined;
    if (row.requestHash !== requestHash || !row.timeline)
      throw new ApiError(409, 'conflict', 'This id belongs to another request, or to a deleted timeline.');
    return { timeline: row.timeline };
  }

  const earlier = await alreadyMade(db);
  if (earlier) return earlier;
  await throttle(db, now, `plans ${userId}`, PLANS_PER_MINUTE);
  const made = makeTimeline({ id, uid: userId }, request, recipesOf(context, request), now);
  if ('refusal' in made) return made;

  return db.transaction(async (tx) => {
    const [user] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
    const meanwhile = await alreadyMade(tx);
    if (meanwhile) return meanwhile;
    await chargeUse(tx, userId, now);
    await tx.insert(timelines).values({ userId, id, requestHash, createdAt: now, timeline: made.timeline });
    return made;
  });
}
