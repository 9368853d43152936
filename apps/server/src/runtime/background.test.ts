import { once } from 'node:events';
import { expect, it, vi } from 'vitest';
import { createBackground } from './background.ts';
import { createLogger } from './logger.ts';

it('repeats a task that fails, and at shutdown waits for work in flight', async () => {
  const lines: string[] = [];
  const background = createBackground(createLogger('error', { write: (line) => lines.push(line) }));
  background.every('failing', 1, () => Promise.reject(new Error('No luck')));
  background.start();
  await vi.waitFor(() => expect(lines.length).toBeGreaterThan(1), 30_000);
  expect(lines[0]).toContain('No luck');

  let tidiedUp = false;
  background.run('slow', async (signal) => {
    await once(signal, 'abort');
    await new Promise(setImmediate);
    tidiedUp = true;
  });
  await background.stop();
  expect(tidiedUp).toBe(true);
});
