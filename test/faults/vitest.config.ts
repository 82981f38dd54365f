import { defineConfig } from 'vitest/config';
import { onDatabase } from '../../vitest.config.js';

if (!process.env.TEST_DATABASE_URL) throw new Error('The fault tests need TEST_DATABASE_URL.');

const { test } = onDatabase(
  'faults',
  'postgres',
  ['test/faults/*.test.ts'],
  ['test/faults/buildServer.ts'],
);

// One at a time: each of them loads the whole machine.
export default defineConfig({
  test: { ...test, fileParallelism: false, testTimeout: 900_000, hookTimeout: 600_000 },
});
