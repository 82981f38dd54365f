import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

/** Runs `npm start` on an in-memory database until this process exits. Resolves to its URL. */
export async function startSampleClinic() {
  const child = spawn('npm', ['start'], {
    env: {
      ...process.env,
      PORT: '0',
      DATA_DIR: 'memory://',
      REQUESTS_PER_MINUTE: '100000',
      NODE_ENV: 'production',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    // A process group of its own, so that one signal ends both npm and the server.
    detached: true,
  });
  for await (const line of createInterface(child.stdout)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    process.on('exit', () => process.kill(-child.pid));
    process.on('SIGINT', () => process.exit(130));
    child.stdout.unref();
    child.unref();
    return url;
  }
  throw new Error('`npm start` exited before it printed its URL.');
}

/** The newest sign-in code that the sample clinic at `url` has sent to `email`. */
export async function fetchSignInCode(url, email) {
  const response = await fetch(`${url}/dev/mail?to=${encodeURIComponent(email)}`, {
    headers: { accept: 'application/json' },
  });
  return (await response.json()).flatMap(({ text }) => /\b\d{6}\b/.exec(text) ?? [])[0];
}
