import { defineConfig } from 'vitest/config';
import { onDatabase } from '../../vitest.config.js';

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
