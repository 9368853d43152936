import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '@tavola/contract/config';
import { cors } from 'hono/cors';
import { createSessions } from './accounts/sessions.ts';
import { loadCatalogue } from './catalogue/live-catalogue.ts';
import type { ServerContext } from './context.ts';
import { features as allFeatures, type Features } from './features.ts';
import { ApiError, handleErrors } from './http/errors.ts';
import { guardInput } from './http/guard-input.ts';
import { apiHeaders } from './http/headers.ts';
import { logRequests } from './http/log-requests.ts';
import { createRouter, type Router } from './http/router.ts';
import { webApp } from './http/web-app.ts';
import { createBackground, type BackgroundRunner } from './runtime/background.ts';
import { describeApi } from './system/describe-api.ts';

export type AppOptions = Pick<ServerContext, 'mode' | 'settings' | 'db' | 'clock' | 'log'>;

export interface App {
  router: Router;
  context: ServerContext;
  background: BackgroundRunner;
  notices: string[];
}

const ALL_OFF = { appleSignIn: false, passwordReset: false, purchases: 'off', aiProvider: null } as const;

function notFound(): never {
  throw new ApiError(404, 'not_found', 'There is nothing at this address.');
}

/** Puts the features together. It neither listens nor starts background work. */
export async function createApp(options: AppOptions, features: Features = allFeatures): Promise<App> {
  const { mode, db, clock, log } = options;
  const { SESSION_SECRET, CORS_ORIGINS, WEB_DIR } = options.settings.server;
  const background = createBackground(log);
  const sessions = await createSessions(db, clock, SESSION_SECRET);
  const context: ServerContext = { ...options, background, sessions, catalogue: await loadCatalogue(db) };

  const router = createRouter();
  router.onError(handleErrors(log));
  if (log.isLevelEnabled('info')) router.use(logRequests(log));
  if (CORS_ORIGINS.length > 0) router.use('/api/*', cors({ origin: CORS_ORIGINS, maxAge: 600 }));
  router.use('/api/*', apiHeaders, guardInput);

  const config: Config = { demo: mode === 'demo', ...ALL_OFF };
  const notices: string[] = [];
  for (const createFeature of Object.values(features)) {
    const feature = await createFeature(context);
    router.route('/', feature.routes);
    Object.assign(config, feature.config);
    notices.push(...(feature.notices ?? []));
  }
  describeApi(router, config);
  router.all('/api/*', notFound);

  if (existsSync(join(WEB_DIR, 'index.html'))) router.route('/', webApp(WEB_DIR));
  else notices.push(`The web app is off: there is no build in ${WEB_DIR}.`);
  router.all('*', notFound);

  return { router, context, background, notices };
}
