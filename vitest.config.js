import { defineConfig } from 'vitest/config';
import { chromiumPath } from './test/support/chromium.js';

const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);
const SERVER_TESTS = ['test/server/**/*.test.ts'];

export function onDatabase(name, database, include, moreSetup = []) {
  const globalSetup = ['test/support/setUpDatabase.ts', ...moreSetup];
  return {
    test: {
      name,
      include,
      globalSetup,
      provide: { database },
      testTimeout: 180_000,
      hookTimeout: 60_000,
      expect: { poll: { timeout: 15_000 } },
    },
  };
}

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,apps}/*/src/**/*.test.ts', 'test/project/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      onDatabase('embedded', 'embedded', SERVER_TESTS),
      hasPostgres && onDatabase('postgres', 'postgres', SERVER_TESTS),
      chromiumPath &&
        onDatabase(
          'browser',
          hasPostgres ? 'postgres' : 'embedded',
          ['test/browser/**/*.test.ts'],
          ['test/support/setUpWebApp.ts'],
        ),
    ].filter(Boolean),
  },
});
