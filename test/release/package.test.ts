import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  accountRoutes,
  adminRoutes,
  logRoutes,
  profileRoutes,
  treatmentRoutes,
} from '@stepwell/domain';
import { afterAll, expect, it } from 'vitest';
import { prescribe } from '../scenes/prescribing.ts';
import { A_PROFILE } from '../support/clinicDriver.ts';
import { createDatabase } from '../support/database.ts';
import { findFreePort, ServerProcess } from '../support/serverProcess.ts';
import { signInByMail, startSmtpServer } from '../support/smtpServer.ts';
import manifest from '../../package.json' with { type: 'json' };

const installDirectory = mkdtempSync(join(tmpdir(), 'stepwell-package-'));
const database = await createDatabase();
const smtp = await startSmtpServer();
const env = { DATABASE_URL: database.url, SMTP_URL: smtp.url };

function runCommand(cwd, program, ...args) {
  return execFileSync(program, args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, ...env, NODE_ENV: undefined },
  });
}

function packTarball() {
  runCommand('.', 'npm', 'pack', '--silent', '--pack-destination', installDirectory);
  return `./stepwell-${manifest.version}.tgz`;
}

// PACKAGE_SPEC tests another source, such as git+file:///path/to/stepwell.
writeFileSync(join(installDirectory, 'package.json'), '{}');
runCommand(
  installDirectory,
  'npm',
  'install',
  '--no-audit',
  '--loglevel=error',
  process.env.PACKAGE_SPEC ?? packTarball(),
);

const command = join(installDirectory, 'node_modules/.bin/stepwell');
const runStepwell = (...args) => runCommand(installDirectory, command, ...args);
const server = new ServerProcess(command, await findFreePort(), { env, cwd: installDirectory });

afterAll(async () => {
  await server.stop();
  await smtp.stop();
  await database.drop();
  rmSync(installDirectory, { recursive: true });
});

it('holds no code from dev/, test/ or bench/', () => {
  const packageDirectory = join(installDirectory, 'node_modules/stepwell');
  const files = readdirSync(packageDirectory, { recursive: true }).filter(
    path => !path.startsWith('node_modules'),
  );
  const bundledSources = files
    .filter(path => path.endsWith('.js.map'))
    .flatMap(path => JSON.parse(readFileSync(join(packageDirectory, path))).sources);
  expect(bundledSources).toContain('../../apps/server/src/main.ts');
  expect(
    [...files, ...bundledSources].filter(path => /^(\.\.\/)*(dev|test|bench)\//.test(path)),
  ).toEqual([]);
});

it('prints its version', () => {
  expect(runStepwell('--version').trim()).toBe(manifest.version);
});

it('lists its commands and settings in --help', () => {
  expect(runStepwell('--help')).toMatch(/serve.*migrate.*create-admin.*DATABASE_URL/s);
});

it('migrates an empty database, and creates no account', () => {
  runStepwell('migrate');
  expect(runCommand('.', 'psql', database.url, '-Atc', 'select count(*) from users').trim()).toBe(
    '0',
  );
});

it('goes from create-admin to a new doctor, a prescription and a member’s dose', async () => {
  runStepwell('create-admin', 'owner@example.com');
  await server.start();
  const signIn = email => signInByMail(server, smtp.mailbox, email);

  const admin = await signIn('owner@example.com');
  await admin.api(adminRoutes.createStaff, {
    body: { role: 'doctor', email: 'doctor@example.com', displayName: 'Dr. Ida Fenn' },
  });
  const [doctor, member] = [await signIn('doctor@example.com'), await signIn('member@example.com')];
  await member.api(profileRoutes.put, { body: A_PROFILE });

  const now = new Date().toISOString();
  const prescription = await prescribe({ doctor, today: () => now.slice(0, 10) }, member);
  await member.api(logRoutes.put, {
    params: { type: 'dose', id: 'first' },
    body: {
      editedAt: now,
      prescriptionId: prescription.id,
      dueDate: prescription.firstDoseOn,
      status: 'taken',
      takenAt: now,
    },
  });

  const params = { id: member.id };
  expect((await doctor.api(treatmentRoutes.doses, { params })).items[0]).toMatchObject({
    status: 'taken',
    doseMg: 0.25,
  });
  // The PDF needs the fonts that the package ships.
  expect(atob((await doctor.api(accountRoutes.summary, { params })).pdf)).toMatch(/^%PDF/);
});

it('serves the browser app', async () => {
  const page = await (await fetch(server.url)).text();
  const [, scriptPath] = /src="(\/app\/assets\/[^"]+\.js)"/.exec(page);
  expect((await fetch(server.url + scriptPath)).status).toBe(200);
});
