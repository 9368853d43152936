import { defineConfig } from 'vitest/config';

// Time limits only catch hangs, so they leave room for a busy machine. Speed is measured in bench/.
const limits = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { ...limits, name: 'packages', include: ['packages/*/src/**/*.test.ts'] } },
      {
        test: {
          ...limits,
          name: 'server',
          include: ['apps/server/src/**/*.test.ts'],
          globalSetup: 'apps/server/src/testing/global-setup.ts',
        },
      },
      // The app's components (*.test.tsx) run under Jest, with the native presets.
      { test: { ...limits, name: 'mobile', include: ['apps/mobile/src/**/*.test.ts'] } },
    ],
  },
});
