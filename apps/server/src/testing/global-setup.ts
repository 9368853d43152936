import { migratePostgres } from '../database/postgres.ts';
import { createDatabase } from './databases.ts';
import { startPostgresCluster } from './postgres-cluster.ts';

/** Gives the run one PostgreSQL, and one migrated database on it for each test to copy. */
export async function setup(): Promise<() => Promise<void>> {
  const cluster = process.env.TEST_DATABASE_URL ? undefined : await startPostgresCluster();
  const adminUrl = (process.env.TEST_DATABASE_URL ||= cluster!.url);
  try {
    const template = await createDatabase(adminUrl);
    await migratePostgres(template.url);
    process.env.TEST_DATABASE_TEMPLATE = new URL(template.url).pathname.slice(1);
    return cluster?.destroy ?? template.drop;
  } catch (error) {
    await cluster?.destroy();
    throw error;
  }
}
