import { buildWebIfChanged } from './web-build.ts';

buildWebIfChanged();
console.log('▸ Starting the server');
process.argv.push('demo');
await import('../apps/server/src/cli/main.ts');
