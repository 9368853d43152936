import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { jwtVerify, SignJWT } from 'jose';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import type { Clock } from '../runtime/clock.ts';
import { sessions } from './tables.ts';

const SESSION_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

export interface SignedIn {
  Variables: { userId: string; sessionId: string };
}

export interface Sessions {
  /** Starts a session and gives its Bearer token. Pass `tx` when inside a transaction. */
  createSession(userId: string, tx?: Database): Promise<string>;
  /** Answers 401 unless the token is ours and its session row is live; sets `userId` and `sessionId`. */
  requireUser: MiddlewareHandler<SignedIn>;
}

export async function createSessions(db: Database, clock: Clock, secret: string): Promise<Sessions> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', Buffer.from(secret), hmac, false, ['sign', 'verify']);
  const findSession = db
    .select()
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare('find_session');

  async function sessionIdOf(authorization: string | undefined): Promise<string | undefined> {
    const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) return undefined;
    const verified = await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => undefined);
    return verified?.payload.jti;
  }

  return {
    async createSession(userId, tx = db) {
      const id = randomUUID();
      await tx.insert(sessions).values({ id, userId, expiresAt: new Date(+clock() + SESSION_LIFETIME_MS) });
      return new SignJWT().setProtectedHeader({ alg: 'HS256' }).setSubject(userId).setJti(id).sign(key);
    },

    async requireUser(c, next) {
      const id = await sessionIdOf(c.req.header('authorization'));
      const [session] = id ? await findSession.execute({ id }) : [];
      if (!session || session.expiresAt <= clock())
        throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
      c.set('userId', session.userId);
      c.set('sessionId', session.id);
      await next();
    },
  };
}
