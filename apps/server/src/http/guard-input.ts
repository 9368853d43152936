import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { dataFault } from '../runtime/data-fault.ts';
import { ApiError } from './errors.ts';

const MAX_BODY_BYTES = 1024 * 1024;

const invalid = (message: string): ApiError => new ApiError(400, 'invalid_request', message);

function refuseLargeBody(): never {
  throw new ApiError(413, 'payload_too_large', `The body is larger than ${MAX_BODY_BYTES} bytes.`);
}

const limitStreamedBody = bodyLimit({ maxSize: MAX_BODY_BYTES, onError: refuseLargeBody });

async function checkBody(c: Context): Promise<void> {
  let body: unknown;
  try {
    const text = await c.req.text();
    body = text === '' ? undefined : JSON.parse(text);
  } catch {
    throw invalid('The body is not valid JSON.');
  }
  const fault = dataFault(body);
  if (fault) throw invalid(`The body is refused: ${fault}.`);
}

/** Refuses what no route accepts, before any schema sees it. */
export const guardInput: MiddlewareHandler = async (c, next) => {
  if (c.req.url.includes('%00')) throw invalid('The address must not contain NUL.');
  if (c.req.method === 'GET' || c.req.method === 'HEAD') return next();

  // Hono's limiter turns every body into a stream, which only one of unknown length needs.
  const declaredBytes = c.req.header('content-length');
  if (declaredBytes === undefined) await limitStreamedBody(c, async () => {});
  else if (Number(declaredBytes) > MAX_BODY_BYTES) refuseLargeBody();

  await checkBody(c);
  return next();
};
