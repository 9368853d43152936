import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type DestinationStream, type Logger } from 'pino';
import { errorCode } from './operator-error.ts';

export type { Logger };

/**
 * Keeps a fixed set of fields, because libraries hang requests, rows and keys on their errors.
 * Drizzle even writes the query's parameters into the message, and so into the head of the stack.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const stack = error.stack?.replace(error.message, '');
  if (error instanceof DrizzleQueryError) {
    const code = errorCode(error.cause);
    // PostgreSQL's data exceptions (class 22) quote the offending value.
    const message = code?.startsWith('22') ? 'Data exception' : error.cause?.message;
    return { type: 'QueryError', code, message, query: error.query, stack };
  }
  const cause = error.cause === undefined ? undefined : describeError(error.cause);
  return { type: error.name, code: errorCode(error), message: error.message, stack, cause };
}

/** JSON lines. Log a failure as `log.error({ err }, 'What failed')`. */
export function createLogger(
  level: string,
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  const secrets = ['password', 'token', 'authorization', 'email'];
  return pino({ level, serializers: { err: describeError }, redact: secrets }, stream);
}
