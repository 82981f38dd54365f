import {
  type ClockTime,
  type Instant,
  instantAt,
  type LogInput,
  logRoutes,
  type LogType,
  type Moment,
  type PlainDate,
  plusDays,
  toInstant,
} from '@stepwell/domain';
import type { ClinicDriver, Person } from '../../test/support/clinicDriver.ts';

/** The sample clinic's past. Its events are played in order through the real API, with the clock set back. */
export class Story {
  private readonly events: { at: Instant; happen: () => Promise<unknown> }[] = [];
  /** From the real time to `moment`. Tests set the clock to a fixed date. */
  private readonly clockOffsetMs: number;

  constructor(
    readonly clinic: ClinicDriver,
    readonly moment: Moment,
  ) {
    this.clockOffsetMs = Date.parse(moment.now) - Date.now();
  }

  /** A negative number lies ahead. */
  date(daysAgo: number): PlainDate {
    return plusDays(this.moment.today, -daysAgo);
  }

  instant(daysAgo: number, time: ClockTime): Instant {
    return instantAt(this.date(daysAgo), time, this.moment.timeZone);
  }

  /** An event set for later today happens now. */
  at(daysAgo: number, time: ClockTime, happen: () => Promise<unknown>): void {
    this.events.push({ at: this.instant(daysAgo, time), happen });
  }

  async log<T extends LogType>(
    member: Person,
    type: T,
    logs: (LogInput<T> & { id: string })[],
  ): Promise<void> {
    const changes = logs.map(log => ({ ...log, type, editedAt: this.clinic.clock.now() }));
    const { results } = await member.api(logRoutes.push, { body: { changes } });
    const refusal = results.find(({ problem }) => problem)?.problem;
    if (refusal) throw new Error(`A sample ${type} was refused: ${refusal.detail}`);
  }

  async play(): Promise<void> {
    const { now } = this.moment;
    const getPresent = (): Instant => toInstant(Date.now() + this.clockOffsetMs);
    for (const { at, happen } of this.events.sort((a, b) => a.at.localeCompare(b.at))) {
      this.clinic.clock.set(at < now ? at : getPresent());
      await happen();
    }
    this.clinic.clock.set(getPresent());
  }
}
