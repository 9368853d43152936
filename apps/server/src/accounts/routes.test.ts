import { expect, test } from 'vitest';
import { createTestApp } from '../testing/test-app.ts';

const password = 'al dente, per favore';

test('an address signs in whatever its case, width or spaces, and signing out ends the session', async () => {
  await using app = await createTestApp();
  const post = (path, body) => app.request('POST', `/api/auth/${path}`, { body });
  expect((await post('sign-up', { email: 'cook@example.com', password: 'short' })).status).toBe(400);
  const { userId } = (await post('sign-up', { email: 'cook@example.com', password })).body;
  expect((await post('sign-up', { email: 'COOK@example.com', password })).body.code).toBe('email_taken');
  expect((await post('sign-in', { email: 'cook@example.com', password: 'overcooked' })).status).toBe(401);
  const { body } = await post('sign-in', { email: ' Ｃｏｏｋ＠example.com ', password });
  expect(body.userId).toBe(userId);
  await app.request('POST', '/api/auth/sign-out', { token: body.token });
  expect((await app.request('GET', '/api/me', { token: body.token })).status).toBe(401);
});

test('guessing is throttled for a minute', async () => {
  await using app = await createTestApp();
  const guess = async () =>
    (await app.request('POST', '/api/auth/sign-in', { body: { email: 'a@example.com', password } })).status;
  for (let tries = 0; tries < 40; tries++) expect(await guess()).toBe(401);
  expect(await guess()).toBe(429);
  app.clock.advance(60_000);
  expect(await guess()).toBe(401);
});
