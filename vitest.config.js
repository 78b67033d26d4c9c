import {defaultExclude, defineConfig} from 'vitest/config';

const project = (name, include, test) => ({test: {name, include: [include], ...test}});

/** They run the built server beside PostgreSQL and SeaweedFS: see `npm run test:operations`. */
const OPERATIONS = 'server/__tests__/operations/live/*.test.ts';

export default defineConfig({
  test: {
    projects: [
      project('core', 'core/__tests__/**/*.test.ts', {testTimeout: 60_000}),
      project('server', 'server/__tests__/**/*.test.ts', {
        testTimeout: 60_000,
        exclude: [...defaultExclude, OPERATIONS],
        // An unusual zone shows up any use of the machine's own.
        env: {TZ: 'Pacific/Chatham'},
        expect: {poll: {timeout: 15_000}},
      }),
      project('operations', OPERATIONS, {
        testTimeout: 600_000,
        hookTimeout: 60_000,
        // One of them restarts the database that all of them use.
        fileParallelism: false,
        expect: {poll: {timeout: 60_000}},
      }),
      project('e2e', 'e2e/**/*.test.ts', {
        testTimeout: 180_000,
        hookTimeout: 60_000,
        expect: {poll: {timeout: 20_000}},
      }),
    ],
  },
});
