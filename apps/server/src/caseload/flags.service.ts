import { Injectable } from '@nestjs/common';
import {
  caseloadRoutes,
  DAY_MS,
  type FlagNote,
  type FlagReader,
  type FlagSnooze,
  type Instant,
  openFlags,
  plusMs,
  Problem,
  type Received,
  type Reply,
  wholeList,
} from '@stepwell/domain';
import { IsNull } from 'typeorm';
import type { Actor } from '../platform/access/actor.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { FlagEntity, FlagNoteEntity } from './flag.entity.ts';
import { FlagSweep } from './flagSweep.ts';

type FlagAddress = Received<typeof caseloadRoutes.resolve>['params'];

interface UrgentCount {
  /** Null for members who have no doctor. */
  doctorId: string | null;
  open: number;
  /** Those of them that no doctor has looked at. */
  unopened: number;
}

const readerOf = ({ role }: Actor): FlagReader => (role === 'doctor' ? 'doctor' : 'coach');

/** One member's flags, and what staff do about them. */
@Injectable()
export class FlagsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly assessments: Assessments,
    private readonly sweep: FlagSweep,
    private readonly changes: Changes,
  ) {}

  async open(actor: Actor, memberId: string): Promise<Reply<typeof caseloadRoutes.flags>> {
    const [record] = await this.db.sql<{ lastSyncedAt: Instant | null; due: boolean | null }>`
      select last_synced_at, assess_at <= ${this.clock.now()} as due
      from member_records where member_id = ${memberId}`;
    if (record?.due) await this.sweep.catchUp(memberId);
    const flags = await this.db.manager.findBy(FlagEntity, {
      memberId,
      reader: readerOf(actor),
      resolvedAt: IsNull(),
    });
    return {
      ...wholeList(openFlags(flags, this.clock.now())),
      lastSyncedAt: record?.lastSyncedAt ?? null,
    };
  }

  /** A doctor's note can touch on the medical history, so a coach reads only coaches' notes. */
  notes(actor: Actor, memberId: string): Promise<FlagNote[]> {
    return this.db.manager.find(FlagNoteEntity, {
      where: actor.role === 'doctor' ? { memberId } : { memberId, reader: 'coach' },
      order: { createdAt: 'ASC' },
    });
  }

  async markOpened(memberId: string, db = this.db): Promise<void> {
    await db.manager.update(
      FlagEntity,
      { memberId, reader: 'doctor', urgency: 'urgent', openedAt: IsNull() },
      { openedAt: this.clock.now() },
    );
  }

  resolve(actor: Actor, address: FlagAddress, note: string): Promise<void> {
    return this.actOn(actor, address, { note, snoozedUntil: null }, async (tx, flag) => {
      const { id, memberId, kind, evidence, urgency, reader } = flag;
      // What the doctor has dealt with leaves the coach's list too, but never the other way round.
      const copies = reader === 'doctor' ? { memberId, kind, evidence, urgency } : { id };
      await tx.manager.update(FlagEntity, copies, { resolvedAt: this.clock.now() });
      if (reader === 'doctor' && urgency === 'urgent') await this.markOpened(memberId, tx);
    });
  }

  snooze(actor: Actor, address: FlagAddress, { note, days }: FlagSnooze): Promise<void> {
    const snoozedUntil = plusMs(this.clock.now(), days * DAY_MS);
    return this.actOn(actor, address, { note, snoozedUntil }, async (tx, { id, urgency }) => {
      if (urgency === 'urgent')
        throw Problem.conflict('urgent_flag', 'An urgent flag cannot wait. Resolve it instead.');
      await tx.manager.update(FlagEntity, id, { snoozedUntil });
    });
  }

  urgentCountsByDoctor(): Promise<UrgentCount[]> {
    return this.db.sql<UrgentCount>`
      select doctor_id, count(*) as open, count(*) filter (where opened_at is null) as unopened
      from flags join profiles using (member_id)
      where reader = 'doctor' and urgency = 'urgent' and resolved_at is null
      group by doctor_id`;
  }

  private actOn(
    actor: Actor,
    { id: memberId, flagId: id }: FlagAddress,
    note: Pick<FlagNote, 'note' | 'snoozedUntil'>,
    act: (tx: Database, flag: FlagEntity) => Promise<void>,
  ): Promise<void> {
    return this.db.transaction(async tx => {
      await this.assessments.request(tx, memberId);
      const reader = readerOf(actor);
      const flag = await tx.manager.findOneBy(FlagEntity, { id, memberId, reader });
      if (!flag) throw new Problem(404, 'not_found', 'This flag is no longer open.');
      if (flag.resolvedAt)
        throw Problem.conflict('already_resolved', 'This flag has already been resolved.');
      await act(tx, flag);
      await tx.manager.insert(FlagNoteEntity, {
        ...note,
        memberId,
        reader,
        flagText: flag.text,
        authorId: actor.id,
        authorName: actor.displayName,
        createdAt: this.clock.now(),
      });
      await this.sweep.assess(tx, memberId);
      this.changes.forCareTeam(tx, caseloadRoutes.notes.topic, memberId);
    });
  }
}
