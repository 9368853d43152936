import { randomUUID } from 'node:crypto';
import { users } from '../accounts/tables.ts';
import { createApp, type App } from '../app.ts';
import { applyBatch } from '../catalogue/import/apply-batch.ts';
import { readBatch } from '../catalogue/import/read-batch.ts';
import { formatReport, type ImportReport } from '../catalogue/import/report.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { features, type Features } from '../features.ts';
import { createLogger } from '../runtime/logger.ts';
import { readSettings, type Environment } from '../runtime/read-settings.ts';
import { settingsSchema } from '../settings.ts';
import { freshDatabase, type Engine } from './databases.ts';

export const TEST_SECRET = 'a secret that only the tests ever use';

export interface TestAppOptions {
  engine?: Engine;
  /** Another test app's database, to make a second instance of the same service. */
  db?: Database;
  mode?: ServerContext['mode'];
  env?: Environment;
  now?: string;
  /** Files or folders to import first. They may use the bundled ingredients. */
  catalogue?: string[];
  /** Replaces features by name, to build one around a stand-in. */
  features?: Partial<Features>;
}

export interface RequestOptions {
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as it is. */
  rawBody?: string | Uint8Array;
  headers?: Record<string, string>;
  /** The address that the connection comes from. */
  address?: string;
}

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else the text. */
  body: ReturnType<typeof JSON.parse>;
}

export interface TestApp extends App, AsyncDisposable {
  db: Database;
  clock: { now(): Date; set(time: string | Date): void; advance(ms: number): void };
  /** The lines logged so far. */
  logs: string[];
  request(method: string, path: string, options?: RequestOptions): Promise<Reply>;
  /** A new user with a live session. */
  signIn(): Promise<{ userId: string; token: string }>;
  /** Runs the real import, and has this instance take it in. */
  importFiles(...paths: string[]): Promise<ImportReport>;
  close(): Promise<void>;
}

/** The whole app on a fresh database, with a clock that stands still and no background timers. */
export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const { engine = 'postgres', mode = 'serve', now = '2025-05-15T03:00:00Z' } = options;
  const env = { SESSION_SECRET: TEST_SECRET, WEB_DIR: import.meta.dirname, ...options.env };
  const settings = readSettings(settingsSchema, env);
  const { db, close: closeDatabase } = options.db
    ? { db: options.db, close: undefined }
    : await freshDatabase(engine);

  let nowMs = Date.parse(now);
  const clock: TestApp['clock'] = {
    now: () => new Date(nowMs),
    set: (time) => void (nowMs = +new Date(time)),
    advance: (ms) => void (nowMs += ms),
  };
  const logs: string[] = [];
  const log = createLogger('info', {
    write(line) {
      logs.push(line);
      // The cause of a 500 would otherwise be invisible in a failing test.
      if (line.includes('"msg":"Request failed"')) console.error(line);
    },
  });
  const app = await createApp(
    { mode, settings, db, clock: clock.now, log },
    { ...features, ...options.features },
  );

  async function request(method: string, path: string, sent: RequestOptions = {}): Promise<Reply> {
    const body = sent.rawBody ?? (sent.body === undefined ? undefined : JSON.stringify(sent.body));
    const headers = new Headers(sent.headers);
    if (body !== undefined && !headers.has('content-type')) headers.set('content-type', 'application/json');
    if (sent.token) headers.set('authorization', `Bearer ${sent.token}`);
    const incoming = { socket: { remoteAddress: sent.address ?? '127.0.0.1' } };
    const response = await app.router.request(path, { method, headers, body }, { incoming });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  async function signIn(): Promise<{ userId: string; token: string }> {
    const userId = randomUUID();
    await db
      .insert(users)
      .values({ id: userId, email: `${randomUUID()}@example.com`, createdAt: clock.now() });
    return { userId, token: await app.context.sessions.createSession(userId) };
  }

  async function close(): Promise<void> {
    await app.background.stop();
    await closeDatabase?.();
  }

  async function importFiles(...paths: string[]): Promise<ImportReport> {
    const report = await applyBatch(
      db,
      await readBatch(paths, settings.catalogue.CATALOGUE_DIR),
      clock.now(),
    );
    await app.context.catalogue.refresh();
    return report;
  }

  const imported = options.catalogue && (await importFiles(...options.catalogue));
  if (imported?.problems.length) {
    await close();
    throw new Error(formatReport(imported));
  }

  return { ...app, db, clock, logs, request, signIn, importFiles, close, [Symbol.asyncDispose]: close };
}
