import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], globalSetup: string[] = [], env = {}) => ({
  test: {
    name,
    include,
    globalSetup,
    env,
    // Loading the server and the app anew for each file would take a third of the run.
    isolate: false,
    unstubGlobals: true,
    setupFiles: ['test/support/seed.ts', 'test/support/priority.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 20_000 } },
  },
});

const RANDOM_TESTS = 'test/{api/everyRoute,stores/{careConflicts,sharedSync,sync,yardModel}}.test.ts';

export default defineConfig({
  test: {
    // A worker often waits for PostgreSQL or Chromium, so a third one keeps two cores busy.
    maxWorkers: 3,
    globalSetup: ['test/support/migratedTemplate.ts'],
    projects: [
      project('node', ['test/{domain,api,stores}/**/*.test.ts']),
      project('browser', ['test/browser/**/*.test.ts'], ['test/support/serveApp.ts']),
      project('long', ['test/long/**/*.test.ts', RANDOM_TESTS], ['test/support/serveApp.ts'], {
        TEST_ROUNDS: process.env.TEST_ROUNDS ?? '4',
      }),
      project('data', ['test/data/**/*.test.ts']),
      project('build', ['test/build/**/*.test.ts']),
    ],
  },
});
