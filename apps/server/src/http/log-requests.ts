import type { MiddlewareHandler } from 'hono';
import type { Logger } from '../runtime/logger.ts';

/** One line a request. Queries, headers and bodies stay out of it, as they hold what people typed. */
export function logRequests(log: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startedMs = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startedMs);
    log.info({ method: c.req.method, path: c.req.path, status: c.res.status, durationMs }, 'Request');
  };
}
