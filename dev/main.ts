import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createServer, readSettings } from '@stepwell/server';
import { ClinicDriver } from '../test/support/clinicDriver.ts';
import { SettableClock } from '../test/support/clock.ts';
import { Mailbox } from '../test/support/mailbox.ts';
import { serveMailbox } from './mailboxPage.ts';
import { fillSampleClinic } from './sample/index.ts';
import { SAMPLE_LOGINS } from './sample/people.ts';

const { PORT, DATA_DIR = '.data', LOG_LEVEL = 'warn', REQUESTS_PER_MINUTE } = process.env;

/** Runs `fill` for a new database, and again from the start if it was interrupted. */
async function whenNew(): Promise<(fill: () => Promise<void>) => Promise<void>> {
  if (DATA_DIR === 'memory://') return fill => fill();
  const [database, unfinished] = [join(DATA_DIR, 'database'), join(DATA_DIR, 'sample-unfinished')];
  if (existsSync(database) && !existsSync(unfinished)) return () => Promise.resolve();
  await rm(database, { recursive: true, force: true });
  await mkdir(DATA_DIR, { recursive: true });
  await writeFile(unfinished, '');
  return fill => fill().then(() => rm(unfinished));
}

const settings = readSettings({
  PORT,
  DATA_DIR,
  LOG_LEVEL,
  REQUESTS_PER_MINUTE,
  WEB_DIR: '.cache/dev/web',
  CLINIC_NAME: 'Larkfield Weight Clinic',
  CLINIC_TIME_ZONE: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  // Numbers set aside for fiction.
  CLINIC_PHONE: '+44 20 7946 0100',
  SUPPORT_PHONE: '+44 20 7946 0101',
  EMERGENCY_PHONE: '+44 20 7946 0999',
});

const fillIfNew = await whenNew();
const ports = { clock: new SettableClock(), mailer: new Mailbox() };
const server = await createServer(settings, ports);
serveMailbox(server, ports.mailer);
server.enableShutdownHooks();
await server.init();
await fillIfNew(() => {
  console.log('Filling the sample clinic…');
  return fillSampleClinic(new ClinicDriver(server, ports), settings.CLINIC_TIME_ZONE);
});
await server.listen(settings.PORT, settings.HOST);

const url = await server.getUrl();
console.log(`
Stepwell is running at ${url}

Sign in as one of these, or with any other address as a new member:
${SAMPLE_LOGINS.map(email => `  ${email}`).join('\n')}

Sign-in codes arrive at ${url}/dev/mail
`);
