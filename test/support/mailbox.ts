import type { Mail, Mailer } from '@stepwell/server';

/** Captures mail in place of sending it. */
export class Mailbox implements Mailer {
  /** Oldest first. */
  all: Mail[] = [];
  down = false;

  send(mail: Mail): Promise<void> {
    if (this.down) return Promise.reject(new Error('The mail server is down.'));
    this.all.push(mail);
    return Promise.resolve();
  }

  to(address: string): Mail[] {
    return this.all.filter(({ to }) => to === address);
  }

  codeFor(address: string): string {
    return (
      this.to(address)
        .flatMap(({ text }) => /\b\d{6}\b/.exec(text) ?? [])
        .at(-1) ?? ''
    );
  }
}
