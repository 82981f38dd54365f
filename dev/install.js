// Lets `npm start` and `npm test` work alone on a fresh clone.
import { execSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed-lockfile';
const lockfile = hash('sha256', readFileSync('package-lock.json'));
const installed = existsSync('node_modules/.package-lock.json');
const outdated = existsSync(STAMP) && readFileSync(STAMP, 'utf8') !== lockfile;

if (!installed || outdated) {
  // No dependency needs an install script, and both commands build what they need themselves.
  execSync('npm ci --include=dev --ignore-scripts --loglevel error', { stdio: 'inherit' });
}
writeFileSync(STAMP, lockfile);
