import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const root = join(import.meta.dirname, '..');

/** Runs one announced command, and ends this program if it fails. */
export function step(message: string, [command = '', ...args]: string[], folder = '.'): void {
  console.log(`▸ ${message}`);
  const { status, error } = spawnSync(command, args, { cwd: join(root, folder), stdio: 'inherit' });
  if (status === 0) return;
  console.error(`Failed: ${message}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}
