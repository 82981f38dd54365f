import { resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createServer } from '../createServer.ts';
import { smtpMailer } from '../platform/mail/smtpMailer.ts';
import { type Ports, systemClock } from '../platform/ports.ts';
import { readSettings, type Settings } from '../platform/settings.ts';

async function portsFor({ STEPWELL_PORTS, SMTP_URL, MAIL_FROM }: Settings): Promise<Ports> {
  if (STEPWELL_PORTS)
    return ((await import(pathToFileURL(resolve(STEPWELL_PORTS)).href)) as { ports: Ports }).ports;
  if (!SMTP_URL)
    throw new Error(
      'SMTP_URL: Name the mail server that sends sign-in codes, as in smtps://user:password@mail.example.com.',
    );
  return { clock: systemClock, mailer: smtpMailer(SMTP_URL, MAIL_FROM) };
}

export async function serve(): Promise<void> {
  const settings = readSettings({
    WEB_DIR: fileURLToPath(new URL('../web', import.meta.url)),
    ...process.env,
  });
  const server = await createServer(settings, await portsFor(settings));
  server.enableShutdownHooks();
  await server.listen(settings.PORT, settings.HOST);
}
