import type { App } from '../app.ts';
import type { DatabaseConnection } from '../database/database.ts';
import { listen } from '../http/listen.ts';

const SHUTDOWN_LIMIT_MS = 25_000;

/** Serves until SIGINT or SIGTERM, then finishes what is in flight and closes the database. */
export async function runServer(
  { router, context, background }: App,
  database: DatabaseConnection,
  announce: (url: string) => void,
): Promise<void> {
  const { HOST, PORT } = context.settings.server;
  // The listeners stay, because npm passes on the Ctrl-C that the terminal has already sent.
  const stopRequested = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  try {
    const listener = await listen(router, HOST, PORT);
    background.start();
    announce(listener.url);

    await stopRequested;
    context.log.info('Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS).unref();
    await listener.close();
  } finally {
    await background.stop();
    await database.close();
  }
}
