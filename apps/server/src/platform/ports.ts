import type { Instant } from '@stepwell/domain';

// Abstract classes, so that each interface is also its own injection token.

export abstract class Clock {
  abstract now(): Instant;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  abstract send(mail: Mail): Promise<void>;
}

export interface Ports {
  clock: Clock;
  mailer: Mailer;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
