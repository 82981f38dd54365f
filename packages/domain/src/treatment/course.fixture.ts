import type { Log } from '../logs/registry.ts';
import type { Prescription } from '../prescribing/prescription.ts';
import { timingOf } from '../prescribing/versions.ts';
import type { ZoneChange } from '../profile/index.ts';
import { type Instant, instantAt, type Moment, momentIn, wallClock } from '../time/index.ts';
import { type Dose, doseSchedule, type TreatmentFacts } from './schedule.ts';

/** For tests: a member's treatment, lived event by event. Times are local, as in "2027-01-07 09:00". */
export class Course implements TreatmentFacts {
  versions: Prescription[] = [];
  answers: Log<'dose'>[] = [];
  reminders: Log<'reminder'>[] = [];
  zones: ZoneChange[] = [];
  now: Instant;

  constructor(
    start: string,
    private timeZone = 'UTC',
  ) {
    this.now = this.instant(start);
    this.travel(timeZone);
  }

  get moment(): Moment {
    return momentIn(this.now, this.timeZone);
  }

  instant(local: string): Instant {
    return instantAt(local.slice(0, 10), local.slice(11), this.timeZone);
  }

  at(local: string): this {
    this.now = this.instant(local);
    return this;
  }

  travel(timeZone: string): this {
    this.timeZone = timeZone;
    this.zones.push({ timeZone, from: this.now });
    return this;
  }

  remind(time: string, more: Partial<Log<'reminder'>> = {}): this {
    const record = { id: `reminder-${this.reminders.length}`, editedAt: this.now };
    this.reminders.push({ ...record, kind: 'dose', time, weekday: null, enabled: true, ...more });
    return this;
  }

  prescribe(change: Partial<Prescription> = {}): this {
    const { medicine = 'Wegovy', doseMg = 0.25, frequencyDays = 7 } = this.versions.at(-1) ?? {};
    const unchanged = { medicine, doseMg, frequencyDays, status: 'active', note: null };
    const order = { ...unchanged, startDate: this.moment.today, firstDoseOn: null, ...change };
    const version = this.versions.length + 1;
    const record = { id: `v${version}`, version, createdAt: this.now };
    this.versions.push({
      ...order,
      ...timingOf(order, this.versions, this.moment),
      ...record,
    } as Prescription);
    return this;
  }

  take(dueDate = this.moment.today, more: Partial<Log<'dose'>> = {}): this {
    const { prescriptionId = 'v1' } = this.doses().find(dose => dose.dueDate === dueDate) ?? {};
    const record = {
      id: `dose-${this.answers.length}`,
      editedAt: this.now,
      prescriptionId,
      dueDate,
    };
    const blanks = { doseMg: null, dueAt: null, site: null, reason: null };
    this.answers.push({ ...record, ...blanks, status: 'taken', takenAt: this.now, ...more });
    return this;
  }

  skip(dueDate = this.moment.today): this {
    return this.take(dueDate, { status: 'skipped', takenAt: null, reason: 'Ill' });
  }

  doses(ahead = 1): Dose[] {
    return doseSchedule(this, this.now, { ahead });
  }

  /** As in "01-07 09:00 0.25 due". */
  lines(ahead = 1): string[] {
    return this.doses(ahead).map(({ dueAt, doseMg, status }) => {
      const { date, time } = wallClock(dueAt, this.timeZone);
      return `${date.slice(5)} ${time} ${doseMg} ${status}`;
    });
  }
}

/** Wegovy 0.25 mg on Thursdays at 09:00, prescribed an hour before the first dose. */
export function weeklyCourse(order: Partial<Prescription> = {}): Course {
  return new Course('2027-01-07 08:00').prescribe(order);
}

/** Saxenda 0.6 mg each day from Monday 11 January. */
export function dailyCourse(time = '09:00'): Course {
  return new Course('2027-01-11 08:00')
    .remind(time)
    .prescribe({ medicine: 'Saxenda', doseMg: 0.6, frequencyDays: 1 });
}
