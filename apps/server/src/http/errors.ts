import type { ErrorBody, ErrorCode } from '@tavola/contract/errors';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { isDatabaseUnavailable, sqlState } from '../database/database.ts';
import type { Logger } from '../runtime/logger.ts';

/** Thrown by a route or middleware to answer `{code, message}`. */
export class ApiError extends Error {
  readonly status: ContentfulStatusCode;
  readonly code: ErrorCode;

  constructor(status: ContentfulStatusCode, code: ErrorCode, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

function explain(err: Error, log: Logger): ApiError {
  if (err instanceof ApiError) return err;
  if (err instanceof HTTPException && err.status < 500) {
    const message = err.status === 415 ? 'Send the body as application/json.' : err.message;
    return new ApiError(err.status, 'invalid_request', message);
  }
  if (isDatabaseUnavailable(err)) {
    log.warn({ err }, 'Database unavailable');
    return new ApiError(503, 'unavailable', 'The database is unavailable. Try again shortly.');
  }
  if (sqlState(err)?.startsWith('22')) {
    log.warn({ err }, 'The database refused a value');
    return new ApiError(400, 'invalid_request', 'A value is outside the range that can be stored.');
  }
  log.error({ err }, 'Request failed');
  return new ApiError(500, 'internal', 'Something went wrong on the server.');
}

/** Gives every failure the same shape, and keeps the details of unexpected ones in the log. */
export function handleErrors(log: Logger): ErrorHandler {
  return (err, c) => {
    const { status, code, message } = explain(err, log);
    if (status === 401) c.header('WWW-Authenticate', 'Bearer');
    return c.json({ code, message } satisfies ErrorBody, status, { 'Cache-Control': 'no-store' });
  };
}
