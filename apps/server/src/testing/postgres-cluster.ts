import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const NOBODY = 65534;
const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const isRoot = process.getuid?.() === 0;

export interface PostgresCluster {
  /** The address of its `postgres` database. */
  url: string;
  start(): Promise<void>;
  /** `immediate` is a crash: the next start has to recover. */
  stop(mode?: 'fast' | 'immediate'): Promise<void>;
  /** Stops it and deletes its files. */
  destroy(): Promise<void>;
}

function findBinaries(): string {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = [
    process.env.PG_BIN,
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')).reverse(),
  ];
  const found = folders.find((folder) => folder && existsSync(join(folder, 'initdb')));
  if (!found) throw new Error('PostgreSQL was not found. Install it, or set PG_BIN or TEST_DATABASE_URL.');
  return found;
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a private PostgreSQL on loopback. Only a `durable` one syncs to disk, as production does. */
export async function startPostgresCluster({ durable = false } = {}): Promise<PostgresCluster> {
  const binaries = findBinaries();
  const folder = await mkdtemp(join(tmpdir(), 'tavola-postgres-'));
  const data = join(folder, 'data');
  if (isRoot) await chown(folder, NOBODY, NOBODY);

  // PostgreSQL refuses to run as root.
  const asNobody = isRoot ? ['setpriv', `--reuid=${NOBODY}`, `--regid=${NOBODY}`, '--clear-groups'] : [];
  async function run(program: string, ...args: string[]): Promise<void> {
    const [command, ...rest] = [...asNobody, join(binaries, program), '-D', data, ...args];
    await promisify(execFile)(command!, rest, { cwd: folder });
  }

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k '' -N 300 -c fsync=${durable ? 'on' : 'off'}`;
  const cluster: PostgresCluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options),
    stop: (mode = 'fast') => run('pg_ctl', 'stop', '-w', '-m', mode),
    async destroy() {
      if (existsSync(join(data, 'postmaster.pid'))) await cluster.stop('immediate');
      await rm(folder, { recursive: true, force: true });
    },
  };
  await cluster.start();
  return cluster;
}
