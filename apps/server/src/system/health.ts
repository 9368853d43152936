import { createRoute } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature, ServerContext } from '../context.ts';
import { ApiError } from '../http/errors.ts';
import { createRouter, errorResponses, jsonResponse } from '../http/router.ts';

// Every phone asks this route whether it is online, so one probe answers for all who ask meanwhile.
const PROBE_FRESH_MS = 250;

const healthRoute = createRoute({
  method: 'get',
  path: '/api/health',
  summary: 'Whether this instance can reach its database',
  responses: { 200: jsonResponse(z.object({ status: z.literal('ok') }), 'It can'), ...errorResponses },
});

export function healthFeature({ db }: ServerContext): Feature {
  let reachable = Promise.resolve(false);
  let freshUntilMs = 0;

  function probe(): Promise<boolean> {
    if (performance.now() < freshUntilMs) return reachable;
    freshUntilMs = Infinity;
    reachable = db
      .execute(sql`select 1`)
      .then(
        () => true,
        () => false,
      )
      .finally(() => (freshUntilMs = performance.now() + PROBE_FRESH_MS));
    return reachable;
  }

  const routes = createRouter();
  routes.openapi(healthRoute, async (c) => {
    if (!(await probe())) throw new ApiError(503, 'unavailable', 'The database is unavailable.');
    return c.json({ status: 'ok' as const }, 200);
  });
  return { routes };
}
