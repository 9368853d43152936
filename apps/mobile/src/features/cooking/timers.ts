import type { Store } from 'tinybase/store';
import { stores } from '../../data/stores.ts';

/** Rows of `timers` have a `name` and an `endsAt`. An end time, unlike a countdown, survives a restart. */
export const timerStore: Store = stores.open({ name: 'timers', version: 1 });
