import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports.ts';

// Someone is waiting at sign-in, so a silent mail server must fail before their request does.
const TIMEOUT_MS = 8000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
