import { Injectable } from '@nestjs/common';
import {
  assertPlanSeen,
  assertPlanWriter,
  assertPublishable,
  type PlanCheckOrder,
  PlanContent,
  type PlanDecision,
  planDraftKey,
  PlanRelease,
  planReviewDate,
  type PlanVersion,
  Problem,
  planStanding,
} from '@stepwell/domain';
import { DraftsService } from '../drafts/drafts.service.ts';
import type { Actor } from '../platform/access/actor.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { PlanMail } from './planMail.ts';
import { PlanRecords, versionOf } from './planRecords.ts';
import { PlanCheckEntity, PlanVersionEntity } from './plans.entity.ts';

/** The one way in which both kinds of plan move on. */
@Injectable()
export class PlansService {
  constructor(
    private readonly db: Database,
    private readonly records: PlanRecords,
    private readonly drafts: DraftsService,
    private readonly mail: PlanMail,
    private readonly assessments: Assessments,
    private readonly changes: Changes,
  ) {}

  publish(
    author: Actor,
    memberId: string,
    order: PlanContent & Partial<PlanRelease>,
  ): Promise<PlanVersion> {
    const [content, release] = [PlanContent.parse(order), PlanRelease.parse(order)];
    const { kind } = content;
    return this.inTurn(memberId, async tx => {
      assertPublishable(await this.records.current(memberId, kind, tx), content, release);
      const version = versionOf(
        await tx.manager.save(PlanVersionEntity, {
          ...(await this.decision(tx, author, memberId, { ...release, kind })),
          version: release.basedOn + 1,
          content,
        }),
      );
      await this.drafts.drop({ authorId: author.id, memberId, key: planDraftKey(kind) }, tx);
      await this.mail.sendUnlessRead(tx, version);
      return version;
    });
  }

  recordNoChange(author: Actor, memberId: string, order: PlanCheckOrder): Promise<PlanDecision> {
    assertPlanWriter(author.role, order.kind);
    return this.inTurn(memberId, async tx => {
      const current = await this.records.current(memberId, order.kind, tx);
      if (!current) throw Problem.conflict('no_plan', 'Write the first version instead.');
      assertPlanSeen(current, order.basedOn);
      return tx.manager.save(PlanCheckEntity, {
        ...(await this.decision(tx, author, memberId, order)),
        version: current.version,
      });
    });
  }

  /** Under the member's row lock, so that of simultaneous writers only the first finds its version. */
  private inTurn<T>(memberId: string, work: (tx: Database) => Promise<T>): Promise<T> {
    return this.db.transaction(async tx => {
      await this.assessments.request(tx, memberId);
      this.changes.inRecord(tx, 'plans', memberId);
      return work(tx);
    });
  }

  private async decision(
    tx: Database,
    author: Actor,
    userId: string,
    { kind, reason, reviewOn }: PlanCheckOrder,
  ): Promise<Omit<PlanDecision, 'id' | 'version'>> {
    const member = await this.records.member(userId, tx);
    const { now, today } = member.moment;
    return {
      ...planStanding(await this.records.progress(member, tx)),
      userId,
      kind,
      authorId: author.id,
      authorName: author.displayName,
      reason: reason || null,
      createdAt: now,
      date: today,
      reviewOn: kind === 'care' ? planReviewDate(today, reviewOn) : null,
    };
  }
}
