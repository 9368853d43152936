import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { freshPostgres } from '../testing/databases.ts';
import { startPostgresCluster } from '../testing/postgres-cluster.ts';
import { createTestApp } from '../testing/test-app.ts';
import { isDatabaseUnavailable } from './database.ts';
import { connectPostgres, migratePostgres } from './postgres.ts';

it('migrates once when several instances start together', async () => {
  const { url, drop } = await freshPostgres({ migrated: false });
  onTestFinished(drop);
  await Promise.all([1, 2, 3, 4].map(() => migratePostgres(url)));
  const { db, close } = connectPostgres(url, 2);
  const { rows } = await db.execute(
    sql`select distinct count(*)::int from drizzle.__drizzle_migrations group by hash`,
  );
  await close();
  expect(rows).toEqual([{ count: 1 }]);
});

it('answers 503 while PostgreSQL is down, and has its whole pool back afterwards', async () => {
  const cluster = await startPostgresCluster();
  onTestFinished(cluster.destroy);
  await migratePostgres(cluster.url);
  const { db, close } = connectPostgres(cluster.url, 2);
  await using app = await createTestApp({ db });

  const interrupted = db.transaction(async (tx) => {
    await cluster.stop('immediate');
    await tx.execute(sql`select 1`);
  });
  await expect(interrupted).rejects.toSatisfy(isDatabaseUnavailable);
  await expect(db.transaction(async () => {})).rejects.toSatisfy(isDatabaseUnavailable);
  for (const path of ['/api/health', '/api/images/a.webp']) {
    expect(await app.request('GET', path)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }
  expect((await app.request('GET', '/api/recipes')).status).toBe(200);

  await cluster.start();
  await db.transaction(() => db.transaction((tx) => tx.execute(sql`select 1`)));
  await expect
    .poll(async () => (await app.request('GET', '/api/health')).status, { timeout: 30_000 })
    .toBe(200);
  await close();
});
