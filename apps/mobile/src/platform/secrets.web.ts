import type { Secrets } from '../data/disk.ts';
import { disk } from './disk';

/** A browser has no keychain; the server's content policy keeps other scripts away from this storage. */
export const secrets: Secrets = disk;
