import { test as base, expect, type Page } from '@playwright/test';
import { join } from 'node:path';
import { startDemo, type Demo } from './demo.ts';

interface TestFixtures {
  /** Opens another device, with storage of its own, against the same server. */
  newDevice: () => Promise<Page>;
}

interface WorkerFixtures {
  /** Extra settings for the server: `test.use({ serverEnv: { … } })` at the top of a file. */
  serverEnv: Record<string, string>;
  demo: Demo;
}

/** Every test gets a fresh browser profile on a real demo server, and fails on an uncaught error in the page. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnv: [{}, { scope: 'worker', option: true }],

  demo: [
    async ({ serverEnv }, run) => {
      await using demo = await startDemo({
        env: serverEnv,
        imports: [join(import.meta.dirname, '../fixtures')],
      });
      await run(demo);
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ demo }, run) => run(demo.url),

  page: async ({ page }, run) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await run(page);
    expect(errors).toEqual([]);
  },

  newDevice: async ({ browser }, run) => {
    const pages: Page[] = [];
    await run(async () => {
      const page = await browser.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };
