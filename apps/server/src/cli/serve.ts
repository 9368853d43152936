import { createApp } from '../app.ts';
import { connectPostgres, migratePostgres } from '../database/postgres.ts';
import { systemClock } from '../runtime/clock.ts';
import { createLogger } from '../runtime/logger.ts';
import { readSettings } from '../runtime/read-settings.ts';
import { postgresSettings } from '../runtime/settings.ts';
import { settingsSchema } from '../settings.ts';
import { runServer } from './run-server.ts';

export async function serve(): Promise<void> {
  const { postgres, ...settings } = readSettings(
    settingsSchema.extend({ postgres: postgresSettings }),
    process.env,
  );
  const log = createLogger(settings.server.LOG_LEVEL ?? 'info');

  await migratePostgres(postgres.DATABASE_URL);
  const database = connectPostgres(postgres.DATABASE_URL, postgres.DATABASE_POOL_SIZE);
  const app = await createApp({ mode: 'serve', settings, db: database.db, clock: systemClock, log });

  await runServer(app, database, (url) => {
    // Standard output is the JSON log. These lines are for a person, whatever the log level.
    console.error([...app.notices, `Tavola is ready at ${url}`].join('\n'));
  });
}
