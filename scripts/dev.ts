import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { root } from './step.ts';

const EXPO_PORT = '8081';
const apiPort = process.env.PORT ?? '3000';

const children = [
  spawn('node', ['--watch', 'apps/server/src/cli/main.ts', 'demo'], {
    cwd: root,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, PORT: apiPort, CORS_ORIGINS: `http://localhost:${EXPO_PORT}` },
  }),
  spawn('expo', ['start', '--port', EXPO_PORT], {
    cwd: join(root, 'apps/mobile'),
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`, ...process.env },
  }),
];

function stop(): void {
  for (const child of children) child.kill();
}
for (const child of children) child.on('exit', stop);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
