import { createRoute } from '@hono/zod-openapi';
import {
  createTimelineSchema,
  tickSchema,
  timelineListSchema,
  type TimelineSummary,
} from '@tavola/contract/coaching';
import { refusalSchema, timelineSchema, type Timeline } from '@tavola/domain/coaching';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature, ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import { bearerAuth, createRouter, errorResponses, jsonBody, jsonResponse } from '../http/router.ts';
import { generate, ownTimeline } from './generate.ts';
import { timelines } from './tables.ts';

const LISTED = 100;
const params = z.object({ id: z.uuid() });
const oneTimeline = { 200: jsonResponse(timelineSchema, 'The timeline'), ...errorResponses };

async function findTimeline(db: Database, userId: string, id: string): Promise<Timeline> {
  const [row] = await db.select().from(timelines).where(ownTimeline(userId, id)).for('update');
  if (!row?.timeline) throw new ApiError(404, 'not_found', 'There is no such timeline.');
  return row.timeline;
}

const summaryOf = ({ id, request, dishes }: Timeline): TimelineSummary => ({
  id,
  targetTime: request.targetTime,
  servings: request.servings,
  dishes: dishes.map(({ shortTitle, cardImageUrl }) => ({ shortTitle, cardImageUrl })),
});

export function coachingFeature(context: ServerContext): Feature {
  const { db, sessions } = context;
  const routes = createRouter();
  const signedIn = { middleware: sessions.requireUser, security: bearerAuth };

  routes.openapi(
    createRoute({
      method: 'post',
      path: '/api/timelines',
      ...signedIn,
      request: { body: jsonBody(createTimelineSchema) },
      responses: {
        ...oneTimeline,
        422: jsonResponse(refusalSchema, 'The menu cannot be planned, and nothing was charged'),
      },
    }),
    async (c) => {
      const { id, ...request } = c.req.valid('json');
      const made = await generate(context, c.get('userId'), id, request);
      return 'refusal' in made ? c.json(made.refusal, 422) : c.json(made.timeline, 200);
    },
  );

  routes.openapi(
    createRoute({
      method: 'get',
      path: '/api/timelines',
      ...signedIn,
      responses: { 200: jsonResponse(timelineListSchema, `The newest ${LISTED}`), ...errorResponses },
    }),
    async (c) => {
      const rows = await db
        .select()
        .from(timelines)
        .where(and(eq(timelines.userId, c.get('userId')), isNotNull(timelines.timeline)))
        .orderBy(desc(timelines.createdAt))
        .limit(LISTED);
      return c.json(
        { timelines: rows.flatMap(({ timeline }) => (timeline ? [summaryOf(timeline)] : [])) },
        200,
      );
    },
  );

  routes.openapi(
    createRoute({
      method: 'get',
      path: '/api/timelines/{id}',
      ...signedIn,
      request: { params },
      responses: oneTimeline,
    }),
    async (c) => c.json(await findTimeline(db, c.get('userId'), c.req.valid('param').id), 200),
  );

  routes.openapi(
    createRoute({
      method: 'delete',
      path: '/api/timelines/{id}',
      ...signedIn,
      request: { params },
      responses: { 204: { description: 'Deleted, with no refund' }, ...errorResponses },
    }),
    async (c) => {
      const deleted = await db
        .update(timelines)
        .set({ timeline: null })
        .where(ownTimeline(c.get('userId'), c.req.valid('param').id))
        .returning({ id: timelines.id });
      if (deleted.length === 0) throw new ApiError(404, 'not_found', 'There is no such timeline.');
      return c.body(null, 204);
    },
  );

  routes.openapi(
    createRoute({
      method: 'put',
      path: '/api/timelines/{id}/tasks/{taskId}',
      ...signedIn,
      request: { params: params.extend({ taskId: z.string() }), body: jsonBody(tickSchema) },
      responses: { 204: { description: 'Saved' }, ...errorResponses },
    }),
    async (c) => {
      const { id, taskId } = c.req.valid('param');
      await db.transaction(async (tx) => {
        const timeline = await findTimeline(tx, c.get('userId'), id);
        const task = timeline.tasks.find((candidate) => candidate.id === taskId);
        if (!task) throw new ApiError(404, 'not_found', 'There is no such task.');
        task.done = c.req.valid('json').done;
        await tx
          .update(timelines)
          .set({ timeline })
          .where(ownTimeline(c.get('userId'), id));
      });
      return c.body(null, 204);
    },
  );

  return { routes };
}
