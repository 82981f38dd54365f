import { Injectable } from '@nestjs/common';
import {
  consultationRoutes,
  DAY_MS,
  DEFAULT_SLOT_MINUTES,
  fallsOnDayOff,
  MINUTE_MS,
  OPEN_SLOTS_TOPIC,
  plusMs,
  Problem,
  type SlotOffer,
  slotsOfHours,
  slotStartError,
  VisitMode,
} from '@stepwell/domain';
import { Any } from 'typeorm';
import type { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { ConsultationEntity } from './consultation.entity.ts';
import { HoursEntity } from './hours.entity.ts';

type SingleSlot = Pick<
  ConsultationEntity,
  'doctorId' | 'userId' | 'slotStart' | 'slotEnd' | 'modes'
>;

/** Puts open slots into doctors' diaries. */
@Injectable()
export class Diary {
  constructor(
    private readonly clock: Clock,
    private readonly changes: Changes,
  ) {}

  /** Every change to a diary starts here, after the lock on the member's record if it has a member. */
  async lock(tx: Database, doctorId: string): Promise<void> {
    await tx.sql`select pg_advisory_xact_lock(hashtextextended(${`diary ${doctorId}`}, 0))`;
    this.changes.for(tx, consultationRoutes.list.topic, [doctorId]);
    this.changes.for(tx, OPEN_SLOTS_TOPIC, ['member']);
  }

  hoursOf(db: Database, doctorId: string): Promise<HoursEntity | null> {
    return db.manager.findOneBy(HoursEntity, { doctorId });
  }

  /** The slot takes the place of any open ones from the weekly hours. Answers with its id. */
  async offer(tx: Database, doctorId: string, offer: SlotOffer): Promise<string> {
    const { slotStart, mode, userId } = offer;
    const error = slotStartError(slotStart, this.clock.now());
    if (error) throw Problem.invalid({ slotStart: error });

    await this.lock(tx, doctorId);
    const hours = await this.hoursOf(tx, doctorId);
    const minutes = offer.minutes ?? hours?.slotMinutes ?? DEFAULT_SLOT_MINUTES;
    const slotEnd = plusMs(slotStart, minutes * MINUTE_MS);
    await tx.sql`
      delete from consultations
      where doctor_id = ${doctorId} and status = 'offered' and origin = 'hours'
        and slot_start < ${slotEnd} and slot_end > ${slotStart}`;
    const modes = mode ? [mode] : VisitMode.options;
    const id = await this.add(tx, { doctorId, userId, slotStart, slotEnd, modes });
    if (id) return id;
    throw Problem.conflict('slot_overlaps', 'That time overlaps another slot or booking of yours.');
  }

  /** Offers a time that was given up as a new slot, which carries nothing of its last holder. */
  async reopen(tx: Database, givenUp: ConsultationEntity): Promise<void> {
    const hours = await this.hoursOf(tx, givenUp.doctorId);
    if (givenUp.origin !== 'hours' && !fallsOnDayOff(hours, givenUp))
      await this.add(tx, { ...givenUp, userId: null });
    if (hours) await this.fill(tx, hours);
  }

  /** Call it before the hours are stored. A slot offered for what was already a day off is meant. */
  async closeNewDaysOff(tx: Database, hours: HoursEntity): Promise<void> {
    const { doctorId } = hours;
    const before = await this.hoursOf(tx, doctorId);
    const open = await tx.manager.findBy(ConsultationEntity, { doctorId, status: 'offered' });
    const closed = open.filter(slot => fallsOnDayOff(hours, slot) && !fallsOnDayOff(before, slot));
    await tx.manager.delete(ConsultationEntity, { id: Any(closed.map(({ id }) => id)) });
  }

  /** Makes the open slots match the hours. One that stays keeps its id, since a member may have chosen it. */
  async fill(tx: Database, hours: HoursEntity): Promise<void> {
    const { doctorId, modes } = hours;
    const now = this.clock.now();
    const wanted = JSON.stringify(slotsOfHours(hours, now));
    await tx.sql`
      delete from consultations
      where doctor_id = ${doctorId} and status = 'offered' and origin = 'hours' and not exists (
        select from jsonb_to_recordset(${wanted})
          as wanted("slotStart" timestamptz, "slotEnd" timestamptz, "bookBy" timestamptz)
        where ("slotStart", "slotEnd", "bookBy") = (slot_start, slot_end, book_by) and modes = ${modes})`;
    // The overlap constraint skips what is taken. What the doctor turned down stays closed too.
    await tx.sql`
      insert into consultations (doctor_id, origin, status, slot_start, slot_end, book_by, mode, modes)
      select ${doctorId}, 'hours', 'offered', "slotStart", "slotEnd", "bookBy", ${modes[0]}, ${modes}
      from jsonb_to_recordset(${wanted})
        as wanted("slotStart" timestamptz, "slotEnd" timestamptz, "bookBy" timestamptz)
      where not exists (
        select from consultations
        where doctor_id = ${doctorId} and status = 'cancelled' and slot_start > ${plusMs(now, -DAY_MS)}
          and cancel_cause in ('by_doctor', 'declined') and slot_start < "slotEnd" and slot_end > "slotStart")
      on conflict do nothing`;
  }

  private async add(tx: Database, slot: SingleSlot): Promise<string | undefined> {
    const { doctorId, userId, slotStart, slotEnd, modes } = slot;
    const [added] = await tx.sql<{ id: string }>`
      insert into consultations (doctor_id, member_id, origin, status, slot_start, slot_end, book_by, mode, modes)
      values (${doctorId}, ${userId}, ${userId ? 'personal' : 'single'}, 'offered',
        ${slotStart}, ${slotEnd}, ${slotStart}, ${modes[0]}, ${modes})
      on conflict do nothing
      returning id`;
    return added?.id;
  }
}
