import { defineConfig } from 'vitest/config';

/** Only a hung test reaches this, even on a busy machine. */
const TIMEOUT_MS = 60_000;

export default defineConfig({
  test: {
    // Each server test file opens up to ten of PostgreSQL's 100 default connections.
    maxWorkers: 4,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS / 2 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [
            '{contract,server,admin}/src/**/*.test.ts',
            'dev/{bench,launcher,mailbox,render}/**/*.test.ts',
          ],
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          globalSetup: 'test/server/rig/globalSetup.ts',
          // Files share loaded modules, which saves seconds each. They share no server or data.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'release', include: ['test/release/**/*.test.ts'] } },
    ],
  },
});
