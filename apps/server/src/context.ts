import type { Config } from '@tavola/contract/config';
import type { Sessions } from './accounts/sessions.ts';
import type { Catalogue } from './catalogue/live-catalogue.ts';
import type { Database } from './database/database.ts';
import type { Router } from './http/router.ts';
import type { Background } from './runtime/background.ts';
import type { Clock } from './runtime/clock.ts';
import type { Logger } from './runtime/logger.ts';
import type { Settings } from './settings.ts';

/** What every feature is built from. */
export interface ServerContext {
  /** Decided by the command that was run, never by a setting. */
  mode: 'demo' | 'serve';
  settings: Settings;
  db: Database;
  clock: Clock;
  log: Logger;
  background: Background;
  sessions: Sessions;
  catalogue: Catalogue;
}

export interface Feature {
  /** With full paths, such as `/api/lists`. */
  routes: Router;
  /** This feature's part of `GET /api/config`. */
  config?: Partial<Config>;
  /** Printed at start: what is off, and the settings that turn it on. */
  notices?: string[];
}

export type FeatureFactory = (context: ServerContext) => Feature | Promise<Feature>;
