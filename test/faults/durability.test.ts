import { execSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { accountRoutes, createApi, logRoutes, profileRoutes } from '@stepwell/domain';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { A_PROFILE } from '../support/clinicDriver.ts';
import { startPostgresCluster } from '../support/postgresCluster.ts';
import { findFreePort, ServerProcess } from '../support/serverProcess.ts';
import { signInByMail, startSmtpServer } from '../support/smtpServer.ts';

const CLIENT_COUNT = 50;
const RETRY_DELAY_MS = 100;
const RECOVERY = { timeout: 60_000 };

const cluster = await startPostgresCluster();
const smtp = await startSmtpServer();

async function startServer(database) {
  const env = {
    DATABASE_URL: cluster.getUrl(database),
    SMTP_URL: smtp.url,
    REQUESTS_PER_MINUTE: '1000000',
  };
  return new ServerProcess('bin/stepwell.js', await findFreePort(), { env }).start();
}

const server = await startServer('postgres');
afterAll(async () => {
  await server.stop();
  await smtp.stop();
  await cluster.remove();
});

const clients = await Promise.all(
  Array.from({ length: CLIENT_COUNT }, async (_, index) => {
    const member = await signInByMail(server, smtp.mailbox, `member-${index}@example.com`);
    await member.api(profileRoutes.put, { body: A_PROFILE });
    return { ...member, acknowledgedIds: [] };
  }),
);

const getToday = () => new Date().toISOString().slice(0, 10);

/** Resends one water log until the server acknowledges it, as the phone's outbox does. */
async function writeLog(client) {
  const request = {
    params: { type: 'water', id: randomUUID() },
    body: { editedAt: new Date().toISOString(), date: getToday(), ml: 250 },
  };
  while (!(await client.api(logRoutes.put, request).catch(() => undefined)))
    await sleep(RETRY_DELAY_MS);
  client.acknowledgedIds.push(request.params.id);
}

/** Resolves once every client has had another write acknowledged. */
async function waitForWrites() {
  const counts = clients.map(({ acknowledgedIds }) => acknowledgedIds.length);
  await expect
    .poll(
      () => clients.every(({ acknowledgedIds }, index) => acknowledgedIds.length > counts[index]),
      RECOVERY,
    )
    .toBe(true);
}

async function runUnderLoad(injectFault) {
  let isRunning = true;
  const writers = clients.map(async client => {
    while (isRunning) await writeLog(client);
  });
  try {
    await waitForWrites();
    await injectFault();
    await waitForWrites();
  } finally {
    isRunning = false;
  }
  await Promise.all(writers);
}

async function expectEachWriteStoredOnce() {
  for (const { api, acknowledgedIds } of clients) {
    const { waterLogs } = await api(accountRoutes.export, { query: {} });
    expect(waterLogs.map(({ id }) => id).sort()).toEqual(acknowledgedIds.toSorted());
  }
}

it('loses and doubles no acknowledged write when the server is killed 20 times', async () => {
  await runUnderLoad(async () => {
    for (let killCount = 0; killCount < 20; killCount++) {
      await server.stop('SIGKILL');
      await server.start();
      await waitForWrites();
    }
  });
  await expectEachWriteStoredOnce();
});

it('recovers by itself when PostgreSQL crashes and restarts', async () => {
  await runUnderLoad(async () => {
    await cluster.crash();
    expect((await fetch(`${server.url}/ready`)).status).toBe(503);
    await cluster.start();
  });
  await expectEachWriteStoredOnce();
});

it('exits with code 0 on SIGTERM under load', async () => {
  await runUnderLoad(async () => {
    const exitCode = await server.stop('SIGTERM');
    await server.start();
    expect(exitCode).toBe(0);
  });
  await expectEachWriteStoredOnce();
});

it('delivers an urgent notice once, after the mail server is back', async () => {
  const adminEmail = 'admin@example.com';
  execSync(`node bin/stepwell.js create-admin ${adminEmail}`, {
    env: { ...process.env, DATABASE_URL: cluster.getUrl('postgres') },
  });
  const countFailedAttempts = () =>
    Number(
      execSync(
        `psql ${cluster.getUrl('postgres')} -Atc "select coalesce(max(attempts), 0) from notices"`,
      ),
    );

  await runUnderLoad(async () => {
    await smtp.stop();
    const body = {
      editedAt: new Date().toISOString(),
      date: getToday(),
      symptom: 'vomiting',
      severity: 'severe',
    };
    await clients[0].api(logRoutes.put, { params: { type: 'symptom', id: 'urgent' }, body });
    await expect.poll(countFailedAttempts, { ...RECOVERY, interval: 1000 }).toBeGreaterThan(0);
    await smtp.start();
    await expect.poll(() => smtp.mailbox.to(adminEmail), RECOVERY).not.toEqual([]);
  });
  await expectEachWriteStoredOnce();
  expect(smtp.mailbox.to(adminEmail)).toHaveLength(1);
});

it('gives the same export after a backup is restored by the documented commands', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'stepwell-backup-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const getExport = async ({ transport }) => ({
    ...(await createApi(transport, clients[0].token)(accountRoutes.export, { query: {} })),
    exportedAt: undefined,
  });
  const expected = await getExport(server);

  execSync(`psql ${cluster.getUrl('postgres')} -c "create database restored"`);
  const commands = readFileSync('docs/deploying.md', 'utf8').match(/^pg_(dump|restore) .*$/gm);
  execSync(commands.join(' && '), {
    cwd: directory,
    env: {
      ...process.env,
      DATABASE_URL: cluster.getUrl('postgres'),
      NEW_DATABASE_URL: cluster.getUrl('restored'),
    },
  });

  const restoredServer = await startServer('restored');
  onTestFinished(() => restoredServer.stop());
  expect(await getExport(restoredServer)).toEqual(expected);
});
