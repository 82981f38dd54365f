import { Injectable } from '@nestjs/common';
import {
  type ConsultationDetail,
  consultationRoutes as routes,
  Problem,
  type VisitAction,
  type VisitMover,
  visitStatusAfter,
} from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { type Booking, ConsultationEntity } from './consultation.entity.ts';
import { ConsultationReader } from './consultationReader.ts';
import { Diary } from './diary.ts';

type Fields = Partial<ConsultationEntity>;

/** Takes a consultation from one state to the next, as the domain's table allows. */
@Injectable()
export class Moves {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly reader: ConsultationReader,
    private readonly diary: Diary,
    private readonly assessments: Assessments,
    private readonly changes: Changes,
  ) {}

  /** A person's move. If the consultation had been requested, `then` gets it as it was before. */
  async make(
    actor: Actor,
    id: string,
    action: VisitAction & keyof typeof routes,
    fields: Fields,
    then?: (tx: Database, booking: Booking) => Promise<unknown>,
  ): Promise<ConsultationDetail> {
    const seen = await this.reader.open(actor, id, routes[action]);
    return this.db.transaction(async tx => {
      const before = await this.lock(tx, seen);
      if (before.userId !== seen.userId)
        throw Problem.conflict('slot_taken', 'This slot has just changed. Look at it again.');
      const isOpen = before.status === 'offered';
      // A slot that is withdrawn from one member leaves nothing in their record.
      await this.apply(
        tx,
        before,
        action,
        actor.role,
        isOpen ? { ...fields, userId: null } : fields,
      );
      if (!isOpen) await then?.(tx, before as Booking);
      return this.reader.detail(tx, actor, id);
    });
  }

  /** Takes the member's lock and then the doctor's, and reads the consultation afresh. */
  async lock(
    tx: Database,
    { id, userId, doctorId }: Pick<ConsultationEntity, 'id' | 'userId' | 'doctorId'>,
  ): Promise<ConsultationEntity> {
    if (userId) await this.touchRecord(tx, userId);
    await this.diary.lock(tx, doctorId);
    const current = await tx.manager.findOneBy(ConsultationEntity, { id, doctorId });
    if (!current) throw Problem.notFound();
    return current;
  }

  async touchRecord(tx: Database, memberId: string): Promise<void> {
    await this.assessments.request(tx, memberId);
    this.changes.inRecord(tx, routes.list.topic, memberId);
  }

  async apply(
    tx: Database,
    consultation: ConsultationEntity,
    action: VisitAction,
    mover: VisitMover,
    fields: Fields,
  ): Promise<void> {
    const status = visitStatusAfter(consultation, action, mover, this.clock.now());
    // A signed visit is fixed, and what is added to it is stored beside it.
    if (consultation.status === 'done') return;
    await tx.manager.update(ConsultationEntity, consultation.id, {
      ...fields,
      ...(status !== 'confirmed' && { link: null }),
      status,
    });
  }
}
