import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from './logger.ts';

/** The signal aborts at shutdown, which then waits for the task to return. */
type Task = (signal: AbortSignal) => Promise<unknown>;

/** Work that outlives a request. A task that throws is logged and never ends the process. */
export interface Background {
  /** Runs a task now, once. */
  run(name: string, task: Task): void;
  /** Runs a task when the server starts, and again `intervalMs` after each run ends. */
  every(name: string, intervalMs: number, task: Task): void;
}

export interface BackgroundRunner extends Background {
  start(): void;
  /** Runs each periodic task once and waits for all work in flight: what tests use in place of `start`. */
  tick(): Promise<void>;
  /** Waits for work in flight. */
  settled(): Promise<void>;
  stop(): Promise<void>;
}

export function createBackground(log: Logger): BackgroundRunner {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const periodic: { name: string; intervalMs: number; task: Task }[] = [];
  const inFlight = new Set<Promise<unknown>>();

  function track(name: string, task: Task): Promise<unknown> {
    const running = (async () => task(signal))()
      .catch((err: unknown) => log.error({ err, task: name }, 'Background task failed'))
      .finally(() => inFlight.delete(running));
    inFlight.add(running);
    return running;
  }

  async function repeat({ name, intervalMs, task }: (typeof periodic)[number]): Promise<void> {
    while (!signal.aborted) {
      await track(name, task);
      await sleep(intervalMs, undefined, { ref: false });
    }
  }

  async function settled(): Promise<void> {
    while (inFlight.size > 0) await Promise.all(inFlight);
  }

  return {
    run: (name, task) => void track(name, task),
    every: (name, intervalMs, task) => void periodic.push({ name, intervalMs, task }),
    start: () => periodic.forEach((entry) => void repeat(entry)),
    async tick() {
      for (const { name, task } of periodic) await track(name, task);
      await settled();
    },
    settled,
    stop() {
      shutdown.abort();
      return settled();
    },
  };
}
