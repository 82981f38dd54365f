import type { Instant } from '@stepwell/domain';
import type { Clock } from '@stepwell/server';

/** Runs at the real speed from wherever it was last set. */
export class SettableClock implements Clock {
  private offsetMs = 0;

  now(): Instant {
    return new Date(Date.now() + this.offsetMs).toISOString();
  }

  set(instant: Instant): void {
    this.offsetMs = Date.parse(instant) - Date.now();
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }
}
