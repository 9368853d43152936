import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root, step } from './step.ts';

const INPUTS = [
  'package-lock.json',
  'apps/mobile/*.{ts,js,json}',
  'apps/mobile/{src,assets,public,scripts}/**/*.*',
  'packages/{domain,planner,contract}/src/**/*.ts',
];

/** Builds the web app unless it was built from these very files. */
export function buildWebIfChanged(): void {
  const hash = createHash('sha256');
  for (const path of globSync(INPUTS, { cwd: root }).sort())
    hash.update(path).update(readFileSync(join(root, path)));
  const wanted = hash.digest('hex');
  const stamp = join(root, 'node_modules/.tavola-web');
  const built = existsSync(join(root, 'apps/mobile/dist/index.html')) && existsSync(stamp);
  if (built && readFileSync(stamp, 'utf8') === wanted) return;
  step('Building the app (about a minute)', ['npm', 'run', '-s', 'build:web'], 'apps/mobile');
  writeFileSync(stamp, wanted);
}
