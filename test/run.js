import { spawnSync } from 'node:child_process';
import { chromiumPath } from './support/chromium.js';

const leftOut = [
  !chromiumPath && 'the browser tests. Install Chromium, or set CHROMIUM_PATH.',
  !process.env.TEST_DATABASE_URL &&
    'the tests on a PostgreSQL server. Set TEST_DATABASE_URL to one where you may create databases.',
].filter(Boolean);

const { status } = spawnSync(
  process.execPath,
  ['node_modules/vitest/vitest.mjs', 'run', ...process.argv.slice(2)],
  { stdio: 'inherit' },
);

for (const tests of leftOut) console.log(`Left out: ${tests}`);
process.exit(status === 0 && !(process.env.CI && leftOut.length > 0) ? 0 : 1);
