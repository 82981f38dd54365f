import { Injectable } from '@nestjs/common';
import {
  type ConsultationDetail,
  Problem,
  type VisitRequest,
  visitRequestRefusal,
  visitStatusAfter,
} from '@stepwell/domain';
import { LessThanOrEqual } from 'typeorm';
import type { Actor } from '../platform/access/actor.ts';
import { Database } from '../platform/database/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Clock } from '../platform/ports.ts';
import { BookingMail } from './bookingMail.ts';
import { type Booking, ConsultationEntity } from './consultation.entity.ts';
import { ConsultationReader } from './consultationReader.ts';
import { Moves } from './moves.ts';

/** A member's request for a slot, and its expiry if nobody answers. */
@Injectable()
export class RequestsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly reader: ConsultationReader,
    private readonly moves: Moves,
    private readonly mail: BookingMail,
    jobs: Jobs,
  ) {
    jobs.every(30, 'Expiring consultation requests', () => this.expireUnanswered());
  }

  request(member: Actor, id: string, request: VisitRequest): Promise<ConsultationDetail> {
    const userId = member.id;
    return this.db.transaction(async tx => {
      const seen = await tx.manager.findOneBy(ConsultationEntity, { id });
      if (!seen) throw Problem.notFound();
      const slot = await this.moves.lock(tx, { ...seen, userId });
      await this.checkSlot(tx, member, slot);
      await this.checkMember(tx, userId, request);
      const mode = request.mode ?? slot.mode;
      if (!slot.modes.includes(mode))
        throw Problem.invalid({ mode: `This time is not offered by ${mode}.` });

      await this.moves.apply(tx, slot, 'request', 'member', {
        ...request,
        reason: request.reason || null,
        mode,
        userId,
      });
      await this.mail.send(tx, 'requested', { ...slot, userId });
      return this.reader.detail(tx, member, id);
    });
  }

  private async checkSlot(tx: Database, member: Actor, slot: ConsultationEntity): Promise<void> {
    const isOwn = slot.userId === member.id;
    if (!isOwn && !(await this.reader.wasOpenTo(tx, member, slot))) throw Problem.notFound();
    if (isOwn && (slot.status === 'requested' || slot.status === 'confirmed'))
      throw Problem.conflict('already_requested', 'You have already requested this time.');
    if (slot.status !== 'offered')
      throw Problem.conflict('slot_taken', 'That time has just been taken. Choose another.');
    if (slot.bookBy <= this.clock.now())
      throw Problem.conflict('slot_closed', 'It is too late to request that time. Choose another.');
  }

  private async checkMember(
    tx: Database,
    memberId: string,
    { replacesId }: VisitRequest,
  ): Promise<void> {
    const now = this.clock.now();
    const own = await this.reader.ofMember(memberId, tx);
    if (replacesId) {
      const replaced = own.find(({ id }) => id === replacesId);
      if (!replaced) throw Problem.notFound();
      visitStatusAfter(replaced, 'reschedule', 'member', now);
    }
    const refusal = visitRequestRefusal(own, replacesId, now);
    if (refusal) throw refusal;
  }

  private async expireUnanswered(): Promise<void> {
    const due = await this.db.manager.findBy(ConsultationEntity, {
      status: 'requested',
      slotStart: LessThanOrEqual(this.clock.now()),
    });
    for (const request of due as Booking[]) {
      await this.db.transaction(async tx => {
        // Another instance may have got there first.
        if ((await this.moves.lock(tx, request)).status !== 'requested') return;
        await this.moves.apply(tx, request, 'expire', 'clinic', { cancelCause: 'expired' });
        await this.mail.send(tx, 'expired', request);
      });
    }
  }
}
