import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createServer, type Server } from '../createServer.ts';
import { ServerLog } from '../platform/log.ts';
import { smtpMailer } from '../platform/mail/smtpMailer.ts';
import { type Ports, systemClock } from '../platform/ports.ts';
import { readSettings, type Settings } from '../platform/settings.ts';

// Inside the 30 seconds that Kubernetes allows by default before it kills.
const STOP_WITHIN_MS = 25_000;

async function portsFor({ STEPWELL_PORTS, SMTP_URL, MAIL_FROM }: Settings): Promise<Ports> {
  if (STEPWELL_PORTS)
    return ((await import(pathToFileURL(resolve(STEPWELL_PORTS)).href)) as { ports: Ports }).ports;
  if (!SMTP_URL)
    throw new Error(
      'SMTP_URL: Name the mail server that sends sign-in codes, as in smtps://user:password@mail.example.com.',
    );
  return { clock: systemClock, mailer: smtpMailer(SMTP_URL, MAIL_FROM) };
}

function exitInGoodOrder(server: Server): void {
  const log = server.get(ServerLog);
  const giveUp = (): void => {
    log.lines.error('Stepwell stopped with requests unfinished');
    process.exit(1);
  };
  const stop = (): void => {
    log.lines.info('Stepwell is stopping');
    setTimeout(giveUp, STOP_WITHIN_MS);
    void server.close().then(() => process.exit(0));
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
  // Node would print the error's message, which can quote a member's data.
  process.on('uncaughtException', error => {
    log.failure('The server', error);
    process.exit(1);
  });
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  settings.WEB_DIR ??= resolve(import.meta.dirname, '../web');
  const server = await createServer(settings, await portsFor(settings));
  exitInGoodOrder(server);
  await server.listen(settings.PORT, settings.HOST);
}
