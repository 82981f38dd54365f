import { Injectable } from '@nestjs/common';
import {
  assessConsultations,
  canMoveVisit,
  type ConsultationDetail,
  type VisitDecline,
} from '@stepwell/domain';
import { In } from 'typeorm';
import type { Actor } from '../platform/access/actor.ts';
import { Assessments } from '../platform/assessments.ts';
import type { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { BookingMail } from './bookingMail.ts';
import { type Booking, ConsultationEntity } from './consultation.entity.ts';
import { Diary } from './diary.ts';
import { LastLinkEntity } from './hours.entity.ts';
import { Moves } from './moves.ts';

/** What becomes of a request: it is confirmed, declined or cancelled. */
@Injectable()
export class BookingsService {
  constructor(
    private readonly clock: Clock,
    private readonly moves: Moves,
    private readonly diary: Diary,
    private readonly mail: BookingMail,
    assessments: Assessments,
  ) {
    assessments.add(async (db, { profile: { userId }, moment }) => {
      const status = In(['requested', 'confirmed']);
      const bookings = await db.manager.findBy(ConsultationEntity, { userId, status });
      return assessConsultations(bookings, moment);
    });
  }

  confirm(doctor: Actor, id: string, link: string): Promise<ConsultationDetail> {
    return this.moves.make(doctor, id, 'confirm', { link }, async (tx, request) => {
      await this.rememberLink(tx, { doctorId: doctor.id, mode: request.mode, link });
      const moved = await this.replaceEarlier(tx, request);
      await this.mail.send(tx, moved ? 'changed' : 'confirmed', request);
    });
  }

  changeLink(doctor: Actor, id: string, link: string): Promise<ConsultationDetail> {
    return this.moves.make(doctor, id, 'changeLink', { link }, async (tx, booking) => {
      if (link === booking.link) return;
      await tx.manager.increment(ConsultationEntity, { id }, 'calendarSequence', 1);
      await this.rememberLink(tx, { doctorId: doctor.id, mode: booking.mode, link });
      await this.mail.send(tx, 'changed', booking);
    });
  }

  decline(doctor: Actor, id: string, decline: VisitDecline): Promise<ConsultationDetail> {
    const fields = { cancelCause: 'declined', cancelReason: decline.reason } as const;
    return this.moves.make(doctor, id, 'decline', fields, async (tx, request) => {
      for (const slot of decline.otherSlots)
        await this.diary.offer(tx, doctor.id, { ...slot, userId: request.userId });
      await this.mail.send(tx, 'declined', request);
    });
  }

  cancel(actor: Actor, id: string, reason: string | null): Promise<ConsultationDetail> {
    const byMember = actor.role === 'member';
    const cancelCause = byMember ? 'by_member' : 'by_doctor';
    const fields = { cancelCause, cancelReason: reason || null } as const;
    return this.moves.make(actor, id, 'cancel', fields, async (tx, booking) => {
      const wasConfirmed = booking.status === 'confirmed';
      if (wasConfirmed || !byMember) await this.mail.send(tx, 'cancelled', booking);
      if (wasConfirmed && byMember) await this.mail.send(tx, 'givenUp', booking);
      if (byMember) await this.diary.reopen(tx, booking);
    });
  }

  /** Ends the booking that a request reschedules, unless that has been cancelled or held meanwhile. */
  private async replaceEarlier(tx: Database, { id, replacesId }: Booking): Promise<boolean> {
    const earlier =
      replacesId && (await tx.manager.findOneBy(ConsultationEntity, { id: replacesId }));
    if (!earlier || !canMoveVisit(earlier, 'cancel', 'clinic', this.clock.now())) return false;
    await this.diary.lock(tx, earlier.doctorId);
    await this.moves.apply(tx, earlier, 'cancel', 'clinic', { cancelCause: 'rescheduled' });
    await this.diary.reopen(tx, earlier);
    await tx.manager.update(ConsultationEntity, id, {
      calendarId: earlier.calendarId,
      calendarSequence: earlier.calendarSequence + 1,
    });
    return true;
  }

  private async rememberLink(tx: Database, last: LastLinkEntity): Promise<void> {
    await tx.manager.upsert(LastLinkEntity, last, ['doctorId', 'mode']);
  }
}
