import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createRoute } from '@hono/zod-openapi';
import { configSchema } from '@tavola/contract/config';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { sessions } from './accounts/tables.ts';
import type { FeatureFactory } from './context.ts';
import { clientAddress } from './http/client-address.ts';
import { bearerAuth, createRouter, errorResponses, jsonBody, jsonResponse } from './http/router.ts';
import { engines } from './testing/databases.ts';
import { createTestApp, type TestApp } from './testing/test-app.ts';

/** Routes that lean on the shared parts the way a feature does. */
const probeFeature: FeatureFactory = ({ db, sessions: { requireUser }, settings }) => {
  const routes = createRouter();
  routes.openapi(
    createRoute({
      method: 'post',
      path: '/api/probe',
      middleware: requireUser,
      security: bearerAuth,
      request: { body: jsonBody(z.object({ text: z.string() })) },
      responses: { 200: jsonResponse(z.object({ userId: z.string() }), 'The caller'), ...errorResponses },
    }),
    (c) => c.json({ userId: c.get('userId') }, 200),
  );
  routes.get('/api/probe/address', (c) => c.text(clientAddress(c, settings.server.TRUSTED_PROXIES)));
  routes.get('/api/probe/query', async (c) => c.json(await db.execute(sql`select ${'hunter2'}::integer`)));
  return { routes };
};
const features = { probe: probeFeature };

describe.each(engines)('on %s', (engine) => {
  let app: TestApp;
  let token: string;
  beforeAll(async () => {
    app = await createTestApp({ engine, features });
    ({ token } = await app.signIn());
  });
  afterAll(() => app.close());

  it('reports its health, its features and its routes', async () => {
    expect(await app.request('GET', '/api/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
    expect(configSchema.parse((await app.request('GET', '/api/config')).body).demo).toBe(false);
    expect((await app.request('GET', '/api/openapi.json')).body.paths).toHaveProperty('/api/probe');
  });

  it('knows the user from a live session only', async () => {
    const user = await app.signIn();
    const probe = (bearer?: string) =>
      app.request('POST', '/api/probe', { token: bearer, body: { text: '🍝' } });
    expect((await probe(user.token)).body).toEqual({ userId: user.userId });
    expect(await probe()).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    expect((await probe(`${user.token.slice(0, -4)}AAAA`)).status).toBe(401);

    await app.db.delete(sessions).where(sql`${sessions.userId} = ${user.userId}`);
    expect((await probe(user.token)).status).toBe(401);
  });

  it.each([
    ['malformed JSON', '{"text":', 400, 'not valid JSON'],
    ['an empty body', '', 400, 'JSON'],
    ['a mistyped field', '{"text":1}', 400, 'text:'],
    ['NUL', '{"text":"a\\u0000"}', 400, 'NUL'],
    ['NUL in a key', '{"text":"a","\\u0000":1}', 400, 'NUL'],
    ['half a surrogate pair', '{"text":"\\ud83c"}', 400, 'Unicode'],
    ['deep nesting', '['.repeat(200_000) + ']'.repeat(200_000), 400, 'nested'],
    ['a huge body', JSON.stringify({ text: 'a'.repeat(2_000_000) }), 413, 'larger'],
  ])('refuses %s', async (_, rawBody, status, cause) => {
    const reply = await app.request('POST', '/api/probe', { token, rawBody });
    expect(reply).toMatchObject({ status, body: { message: expect.stringContaining(cause) } });
  });

  it('refuses other media types, NUL in the address and unknown routes in the same shape', async () => {
    const headers = { 'content-type': 'text/plain' };
    const replies = await Promise.all([
      app.request('POST', '/api/probe', { token, headers, rawBody: '{}' }),
      app.request('GET', '/api/health?q=%00'),
      app.request('GET', '/api/nothing'),
    ]);
    expect(replies.map(({ status, body }) => [status, body.code])).toEqual([
      [415, 'invalid_request'],
      [400, 'invalid_request'],
      [404, 'not_found'],
    ]);
  });

  it("keeps a failed query's parameters out of the log and the answer", async () => {
    const reply = await app.request('GET', '/api/probe/query');
    expect(app.logs.join()).toContain('select $1::integer');
    expect(app.logs.join() + JSON.stringify(reply.body)).not.toContain('hunter2');
  });
});

it.each([
  ['0', '10.0.0.1'],
  ['1', '203.0.113.7'],
  ['2', '198.51.100.2'],
])('with %s trusted proxies the caller is %s', async (TRUSTED_PROXIES, expected) => {
  await using app = await createTestApp({ features, env: { TRUSTED_PROXIES } });
  const headers = { 'x-forwarded-for': 'made-up, 198.51.100.2, 203.0.113.7' };
  const reply = await app.request('GET', '/api/probe/address', { headers, address: '::ffff:10.0.0.1' });
  expect(reply.body).toBe(expected);
});

it('lets in only the origins that are listed', async () => {
  await using app = await createTestApp({ env: { CORS_ORIGINS: 'http://localhost:8081/' } });
  const allowed = async (origin: string) =>
    (await app.request('GET', '/api/health', { headers: { origin } })).headers.get(
      'access-control-allow-origin',
    );
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('https://example.com')).toBeNull();
});

describe('the web build', () => {
  const script = '/static/index-0123456789abcdef0123456789abcdef.js';
  let app: TestApp;
  let WEB_DIR: string;
  beforeAll(async () => {
    WEB_DIR = await mkdtemp(join(tmpdir(), 'tavola-web-'));
    await mkdir(join(WEB_DIR, 'static'));
    await writeFile(join(WEB_DIR, 'index.html'), 'page');
    await writeFile(join(WEB_DIR, script), 'plain');
    await writeFile(join(WEB_DIR, `${script}.br`), 'squeezed');
    app = await createTestApp({ env: { WEB_DIR } });
  });
  afterAll(() => Promise.all([app.close(), rm(WEB_DIR, { recursive: true })]));

  it.each(['/', '/recipes/carbonara', '/search/%E3%83%91%E3%82%B9%E3%82%BF'])('opens at %s', async (path) => {
    const { body, headers } = await app.request('GET', path);
    expect(body).toBe('page');
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
  });

  it('serves hashed files precompressed and for ever', async () => {
    const { body, headers } = await app.request('GET', script, {
      headers: { 'accept-encoding': 'gzip, br' },
    });
    expect([body, headers.get('content-encoding')]).toEqual(['squeezed', 'br']);
    expect(headers.get('cache-control')).toContain('immutable');
    expect((await app.request('GET', script)).body).toBe('plain');
  });

  it.each(['/static/gone.js', '/api/gone'])('does not answer %s with the page', async (path) => {
    expect((await app.request('GET', path)).status).toBe(404);
  });
});
