import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

/** Runs `npm start` on an in-memory database until this process ends. Gives its address. */
export async function startSampleClinic() {
  const clinic = spawn('npm', ['start'], {
    env: {
      ...process.env,
      PORT: '0',
      DATA_DIR: 'memory://',
      REQUESTS_PER_MINUTE: '100000',
      NODE_ENV: 'production',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    // As a group, so that the server ends with npm.
    detached: true,
  });
  for await (const line of createInterface(clinic.stdout)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    process.on('exit', () => process.kill(-clinic.pid));
    process.on('SIGINT', () => process.exit(130));
    clinic.stdout.unref();
    clinic.unref();
    return url;
  }
  throw new Error('`npm start` ended before it was ready.');
}

/** The newest sign-in code that the sample clinic has sent to an address. */
export async function sampleCode(url, email) {
  const reply = await fetch(`${url}/dev/mail?to=${encodeURIComponent(email)}`, {
    headers: { accept: 'application/json' },
  });
  return (await reply.json()).flatMap(({ text }) => /\b\d{6}\b/.exec(text) ?? [])[0];
}
