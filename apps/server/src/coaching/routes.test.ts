import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { bundledFiles } from '../bundled-files.ts';
import { createTestApp } from '../testing/test-app.ts';
import { entitlements, timelines } from './tables.ts';

const catalogue = ['carbonara', 'tiramisu', 'torta-caprese'].map((id) =>
  join(bundledFiles.catalogue, `recipes/${id}.yaml`),
);
const pasta = { course: 'pasta', recipeId: 'carbonara' };
const menu = (fields = {}) => ({
  id: randomUUID(),
  courses: [pasta, { course: 'dessert', recipeId: 'tiramisu' }],
  servings: 4,
  targetTime: '2025-06-10T19:00:00+09:00',
  burners: 2,
  oven: true,
  ...fields,
});

describe.each(['postgres', 'pglite'])('on %s', (engine) => {
  async function cook(now) {
    const app = await createTestApp({ engine, catalogue, now });
    const { token, userId } = await app.signIn();
    const call = (method, path, body) => app.request(method, path, { token, body });
    return {
      app,
      userId,
      call,
      generate: (body = menu()) => call('POST', '/api/timelines', body),
      me: async () => (await call('GET', '/api/me')).body,
      [Symbol.asyncDispose]: () => app.close(),
    };
  }

  test('parallel requests spend exactly the uses there are, monthly before pack, until the month turns in Tokyo', async () => {
    await using c = await cook('2025-05-31T14:59:59Z');
    await c.app.db.insert(entitlements).values({ userId: c.userId, packCredits: 1 });
    await c.generate();
    expect(await c.me()).toMatchObject({ plan: 'free', monthlyRemaining: 2, packCredits: 1 });
    const replies = await Promise.all(Array.from({ length: 10 }, () => c.generate()));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, ...Array(7).fill(402)]);
    expect(await c.me()).toMatchObject({ monthlyRemaining: 0, packCredits: 0 });
    c.app.clock.advance(1000);
    expect(await c.me()).toMatchObject({ monthlyRemaining: 3, monthKey: '2025-06' });
  });

  test('a resent request is charged once, and refusals and deletion change no count', async () => {
    await using c = await cook();
    const body = menu();
    const replies = await Promise.all(Array.from({ length: 5 }, () => c.generate(body)));
    for (const reply of replies) expect(reply.body).toMatchObject({ id: body.id, status: 'ready' });
    expect((await c.generate({ ...body, servings: 5 })).status).toBe(409);
    const noOven = await c.generate(
      menu({ oven: false, courses: [pasta, { course: 'dessert', recipeId: 'torta-caprese' }] }),
    );
    expect([noOven.status, noOven.body.message]).toEqual([422, 'This menu needs an oven']);
    expect((await c.generate(menu({ courses: [pasta] }))).status).toBe(400);
    expect((await c.call('DELETE', `/api/timelines/${body.id}`)).status).toBe(204);
    expect((await c.call('GET', '/api/timelines')).body.timelines).toEqual([]);
    expect((await c.me()).monthlyRemaining).toBe(2);
  });

  test('a timeline and its ticks belong to its owner, and go with the account', async () => {
    await using c = await cook();
    const { id, tasks } = (await c.generate()).body;
    const [path, tick] = [`/api/timelines/${id}`, `/api/timelines/${id}/tasks/${tasks[0].id}`];
    const { token } = await c.app.signIn();
    for (const [method, url, body] of [
      ['GET', path],
      ['DELETE', path],
      ['PUT', tick, { done: true }],
    ]) {
      expect((await c.app.request(method, url, { token, body })).status).toBe(404);
    }
    await c.call('PUT', tick, { done: true });
    expect((await c.call('GET', path)).body.tasks.filter(({ done }) => done)).toHaveLength(1);
    await c.call('DELETE', '/api/me');
    expect((await c.call('GET', path)).status).toBe(401);
    expect(await c.app.db.select().from(timelines)).toEqual([]);
  });
});
