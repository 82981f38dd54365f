import { execSync } from 'node:child_process';

export const WEB_DIR = '.cache/test/web';

export default function setUp() {
  execSync(
    `npx vite build -c test/support/vite.config.js --outDir ../../../${WEB_DIR} --emptyOutDir --logLevel warn`,
    {
      stdio: 'inherit',
      env: { ...process.env, NODE_ENV: 'production', STEPWELL_PORTS: 'test/ports/browser.ts' },
    },
  );
}
