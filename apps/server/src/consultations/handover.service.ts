import { Injectable } from '@nestjs/common';
import { fallsOnDayOff } from '@stepwell/domain';
import { Any, type FindOptionsWhere, MoreThan, Not } from 'typeorm';
import type { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { ProfileEntity } from '../profile/profile.entity.ts';
import { BookingMail } from './bookingMail.ts';
import { type Booking, ConsultationEntity } from './consultation.entity.ts';
import { Diary } from './diary.ts';
import { HoursEntity, LastLinkEntity } from './hours.entity.ts';
import { Moves } from './moves.ts';

interface Handover {
  /** Members whose profile already names their new doctor, or none. */
  memberIds: string[];
  /** A doctor who is being deactivated. */
  leavingDoctorId?: string;
}

/** What happens to upcoming bookings when a member or a doctor goes. */
@Injectable()
export class HandoverService {
  constructor(
    private readonly clock: Clock,
    private readonly diary: Diary,
    private readonly moves: Moves,
    private readonly mail: BookingMail,
  ) {}

  /** Call it before the member's account is deleted. Their times are offered again. */
  async freeSlotsOf(tx: Database, memberId: string): Promise<void> {
    await this.moves.touchRecord(tx, memberId);
    for (const booking of await this.lockUpcoming(tx, [{ userId: memberId }])) {
      await this.diary.lock(tx, booking.doctorId);
      await tx.manager.delete(ConsultationEntity, booking.id);
      await this.diary.reopen(tx, booking);
    }
  }

  /** Moves each booking to the member's new doctor if that time is free, and cancels it if not. */
  async handOver(tx: Database, { memberIds, leavingDoctorId }: Handover): Promise<void> {
    // Waits for requests that are under way, which would otherwise stay with the old doctor.
    await tx.sql`
      select from member_records where member_id = any(${memberIds}) order by member_id for no key update`;
    const bookings = await this.lockUpcoming(tx, [
      { userId: Any(memberIds) },
      ...(leavingDoctorId ? [{ doctorId: leavingDoctorId }] : []),
    ]);
    for (const booking of bookings) {
      const { userId, doctorId } = booking;
      const { assignedDoctorId } = await tx.manager.findOneByOrFail(ProfileEntity, { userId });
      const successorId = assignedDoctorId === leavingDoctorId ? null : assignedDoctorId;
      if (successorId === doctorId) continue;
      await this.diary.lock(tx, doctorId);
      if (booking.status === 'offered') await tx.manager.delete(ConsultationEntity, booking.id);
      else await this.pass(tx, booking, successorId);
      if (doctorId !== leavingDoctorId) await this.diary.reopen(tx, booking);
    }
    if (leavingDoctorId) await this.closeDiary(tx, leavingDoctorId);
  }

  private async lockUpcoming(
    tx: Database,
    whose: FindOptionsWhere<ConsultationEntity>[],
  ): Promise<Booking[]> {
    const upcoming = { status: Not('cancelled' as const), slotStart: MoreThan(this.clock.now()) };
    const found = await tx.manager.find(ConsultationEntity, {
      where: whose.map(owner => ({ ...owner, ...upcoming })),
      order: { slotStart: 'ASC' },
    });
    const held = found.filter((slot): slot is Booking => slot.userId !== null);
    for (const { userId } of held) await this.moves.touchRecord(tx, userId);
    return held;
  }

  // It arrives as a request, because the new doctor has to give their own link.
  private async pass(tx: Database, booking: Booking, doctorId: string | null): Promise<void> {
    if (doctorId && (await this.makeRoom(tx, doctorId, booking))) {
      await this.moves.apply(tx, booking, 'handOver', 'clinic', {
        doctorId,
        // If it is given up, only the new doctor's own hours can open that time again.
        origin: 'hours',
        calendarSequence: booking.calendarSequence + 1,
      });
      await this.mail.send(tx, 'changed', booking);
      await this.mail.send(tx, 'requested', { ...booking, doctorId });
    } else {
      await this.moves.apply(tx, booking, 'cancel', 'clinic', {
        cancelCause: 'doctor_changed',
        cancelReason: 'Your doctor has changed, and this time could not be kept.',
      });
      await this.mail.send(tx, 'cancelled', booking);
    }
  }

  /** Answers whether the doctor is free then. If so, their open slots give way. */
  private async makeRoom(tx: Database, doctorId: string, booking: Booking): Promise<boolean> {
    await this.diary.lock(tx, doctorId);
    if (fallsOnDayOff(await this.diary.hoursOf(tx, doctorId), booking)) return false;
    const inTheWay = await tx.sql<{ id: string; isOpen: boolean }>`
      select id, status = 'offered' and member_id is null as is_open from consultations
      where doctor_id = ${doctorId} and slot_start < ${booking.slotEnd} and slot_end > ${booking.slotStart}
        and (status <> 'cancelled' or cancel_cause in ('by_doctor', 'declined'))`;
    if (!inTheWay.every(({ isOpen }) => isOpen)) return false;
    await tx.manager.delete(ConsultationEntity, { id: Any(inTheWay.map(({ id }) => id)) });
    return true;
  }

  private async closeDiary(tx: Database, doctorId: string): Promise<void> {
    await this.diary.lock(tx, doctorId);
    await tx.manager.delete(ConsultationEntity, { doctorId, status: 'offered' });
    await tx.manager.delete(HoursEntity, { doctorId });
    await tx.manager.delete(LastLinkEntity, { doctorId });
  }
}
