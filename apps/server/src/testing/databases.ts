import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { DatabaseConnection } from '../database/database.ts';
import { connectPglite } from '../database/pglite.ts';
import { connectPostgres } from '../database/postgres.ts';

/** For `describe.each(engines)`. PGlite runs one query at a time, so only PostgreSQL shows races. */
export const engines = ['postgres', 'pglite'] as const;
export type Engine = (typeof engines)[number];

export interface PostgresDatabase {
  url: string;
  drop(): Promise<void>;
}

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Makes a database on the server at `adminUrl`: an empty one, or a copy of `template`. */
export async function createDatabase(adminUrl: string, template = 'template0'): Promise<PostgresDatabase> {
  const name = `tavola_test_${randomUUID().replaceAll('-', '')}`;
  await administer(adminUrl, `create database ${name} template ${template}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(adminUrl, `drop database ${name} with (force)`) };
}

/** A new database on the test run's PostgreSQL, for a server that is started as a process. */
export function freshPostgres({ migrated = true } = {}): Promise<PostgresDatabase> {
  const { TEST_DATABASE_URL, TEST_DATABASE_TEMPLATE } = process.env;
  if (!TEST_DATABASE_URL) throw new Error('Only the tests of the server project have a PostgreSQL.');
  return createDatabase(TEST_DATABASE_URL, migrated ? TEST_DATABASE_TEMPLATE : undefined);
}

/** A new PGlite takes seconds to initialise, and a fraction of that to load from a dump. */
async function emptyPgliteDump(): Promise<Blob> {
  const library = fileURLToPath(import.meta.resolve('@electric-sql/pglite'));
  const version = createHash('sha256')
    .update(await readFile(library))
    .digest('hex')
    .slice(0, 16);
  const file = join(dirname(library), '../../../.cache/tavola', `pglite-${version}.tar`);
  if (!existsSync(file)) {
    const client = await PGlite.create();
    const dump = await client.dumpDataDir('none');
    await client.close();
    const unfinished = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(unfinished, Buffer.from(await dump.arrayBuffer()));
    await rename(unfinished, file);
  }
  return new Blob([await readFile(file)]);
}

/** A migrated database without rows. Closing it deletes it. */
export async function freshDatabase(engine: Engine): Promise<DatabaseConnection> {
  if (engine === 'pglite')
    return connectPglite(await PGlite.create({ loadDataDir: await emptyPgliteDump() }));
  const { url, drop } = await freshPostgres();
  const { db, close } = connectPostgres(url, 12);
  return { db, close: () => close().then(drop) };
}
