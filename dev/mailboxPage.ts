import type { Mail, Server } from '@stepwell/server';
import type { Mailbox } from '../test/support/mailbox.ts';

const SHOWN = 50;

const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

function pageOf(mails: Mail[]): string {
  const articles = mails.map(
    ({ to, subject, text }) =>
      `<article><small>To ${escaped(to)}</small><h2>${escaped(subject)}</h2><p>${escaped(text)}</p></article>`,
  );
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="refresh" content="5">
    <title>Stepwell mailbox</title>
    <style>
      :root { color-scheme: light dark; font: 16px/1.4 system-ui; }
      body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; }
      article { border: 1px solid #8884; border-radius: 20px; padding: 1rem; margin: 0.75rem 0; }
      h2 { font-size: 1rem; margin: 0; }
      p { white-space: pre-wrap; margin: 0.5rem 0 0; }
    </style>
    <h1>Mailbox</h1>
    ${articles.join('') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}`;
}

export function serveMailbox(server: Server, mailbox: Mailbox): void {
  server
    .getHttpAdapter()
    .getInstance()
    .get<{ Querystring: { to?: string } }>('/dev/mail', ({ query, headers }, reply) => {
      const mails = (
        query.to ? mailbox.to(String(query.to).trim().toLowerCase()) : mailbox.all
      ).toReversed();
      if (headers.accept?.includes('application/json')) return mails;
      return reply.type('text/html; charset=utf-8').send(pageOf(mails.slice(0, SHOWN)));
    });
}
