import { Injectable } from '@nestjs/common';
import {
  type ConsultationDetail,
  consultationRoutes as routes,
  DAY_MS,
  type DoctorIntroduction,
  fallsOnDayOff,
  fitsWeeklyHours,
  HOUR_MS,
  plusMs,
  type Reply,
  type SlotOffer,
  type WeeklyHours,
} from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { CareAccess } from '../platform/access/careAccess.ts';
import { Database } from '../platform/database/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Clock } from '../platform/ports.ts';
import { BookingMail } from './bookingMail.ts';
import { ConsultationReader } from './consultationReader.ts';
import { Diary } from './diary.ts';
import { HoursEntity, LastLinkEntity } from './hours.entity.ts';
import { Moves } from './moves.ts';

const REFILL_AFTER_MS = 6 * HOUR_MS;

/** When a doctor can be booked: weekly hours and single slots. */
@Injectable()
export class HoursService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly care: CareAccess,
    private readonly reader: ConsultationReader,
    private readonly diary: Diary,
    private readonly moves: Moves,
    private readonly mail: BookingMail,
    jobs: Jobs,
  ) {
    jobs.every(300, 'Opening slots', () => this.rollForward());
  }

  async get(doctorId: string): Promise<Reply<typeof routes.hours>> {
    const links = await this.db.manager.findBy(LastLinkEntity, { doctorId });
    return {
      hours: await this.diary.hoursOf(this.db, doctorId),
      lastLinks: Object.fromEntries(links.map(({ mode, link }) => [mode, link])),
    };
  }

  /** Only open slots follow the new hours. Every booking stays. */
  set(doctor: Actor, weekly: WeeklyHours): Promise<Reply<typeof routes.setHours>> {
    return this.db.transaction(async tx => {
      const hours = { ...weekly, doctorId: doctor.id, filledAt: this.clock.now() };
      await this.diary.lock(tx, doctor.id);
      await this.diary.closeNewDaysOff(tx, hours);
      await tx.manager.upsert(HoursEntity, hours, ['doctorId']);
      await this.diary.fill(tx, hours);
      const bookings = await this.reader.bookingsAhead(tx, doctor);
      return {
        keptOutside: bookings.filter(booking =>
          booking.origin === 'hours'
            ? !fitsWeeklyHours(hours, booking)
            : fallsOnDayOff(hours, booking),
        ),
      };
    });
  }

  async offer(doctor: Actor, offer: SlotOffer): Promise<ConsultationDetail> {
    const { userId } = offer;
    if (userId) await this.care.open(doctor, userId, `${routes.offer.method} ${routes.offer.path}`);
    return this.db.transaction(async tx => {
      if (userId) await this.moves.touchRecord(tx, userId);
      const id = await this.diary.offer(tx, doctor.id, offer);
      if (userId) await this.mail.send(tx, 'offered', { id, userId, doctorId: doctor.id });
      return this.reader.detail(tx, doctor, id);
    });
  }

  withdraw(doctor: Actor, id: string): Promise<ConsultationDetail> {
    return this.moves.make(doctor, id, 'withdraw', { cancelCause: 'by_doctor' });
  }

  async doctorOf(memberId: string): Promise<Reply<typeof routes.doctor>> {
    const [doctor = null] = await this.db.sql<DoctorIntroduction>`
      select users.id, display_name, qualifications, introduction
      from profiles
      join users on users.id = profiles.doctor_id
      left join weekly_hours using (doctor_id)
      where member_id = ${memberId}`;
    return { doctor };
  }

  /** Opens the days that have come within reach, and forgets past slots that nobody took. */
  private async rollForward(): Promise<void> {
    const now = this.clock.now();
    await this.db.sql`
      delete from consultations
      where (status = 'offered' or member_id is null) and slot_end < ${plusMs(now, -DAY_MS)}`;
    const claimed = await this.db.sql<{ doctorId: string }>`
      update weekly_hours set filled_at = ${now} where filled_at < ${plusMs(now, -REFILL_AFTER_MS)}
      returning doctor_id`;
    for (const { doctorId } of claimed) {
      await this.db.transaction(async tx => {
        await this.diary.lock(tx, doctorId);
        const hours = await this.diary.hoursOf(tx, doctorId);
        if (hours) await this.diary.fill(tx, hours);
      });
    }
  }
}
