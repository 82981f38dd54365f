import { Injectable } from '@nestjs/common';
import {
  momentIn,
  type PlanDecision,
  type PlanKind,
  type PlanVersion,
  type ProgressFacts,
} from '@stepwell/domain';
import { LogReader } from '../logs/logReader.ts';
import type { AssessedMember } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { ProfileService } from '../profile/profile.service.ts';
import { TreatmentService } from '../treatment/treatment.service.ts';
import { PlanCheckEntity, PlanVersionEntity } from './plans.entity.ts';

export function versionOf({ content, ...decision }: PlanVersionEntity): PlanVersion {
  return content.kind === 'care'
    ? { ...decision, ...content }
    : { ...decision, ...content, coachId: decision.authorId };
}

/** Reads a member's plans, and the progress that they follow. */
@Injectable()
export class PlanRecords {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly profiles: ProfileService,
    private readonly logs: LogReader,
    private readonly treatment: TreatmentService,
  ) {}

  async versions(userId: string, kind: PlanKind): Promise<PlanVersion[]> {
    const rows = await this.db.manager.find(PlanVersionEntity, {
      where: { userId, kind },
      order: { version: 'ASC' },
    });
    return rows.map(versionOf);
  }

  async current(userId: string, kind: PlanKind, db = this.db): Promise<PlanVersion | undefined> {
    const row = await db.manager.findOne(PlanVersionEntity, {
      where: { userId, kind },
      order: { version: 'DESC' },
    });
    return row ? versionOf(row) : undefined;
  }

  checks(userId: string, db = this.db): Promise<PlanDecision[]> {
    return db.manager.find(PlanCheckEntity, { where: { userId }, order: { createdAt: 'ASC' } });
  }

  /** The current versions, followed by every check. */
  async decisions(userId: string, db: Database): Promise<PlanDecision[]> {
    const current = [
      await this.current(userId, 'care', db),
      await this.current(userId, 'diet', db),
    ];
    return [...current.flatMap(plan => plan ?? []), ...(await this.checks(userId, db))];
  }

  async member(memberId: string, db = this.db): Promise<AssessedMember> {
    const profile = await this.profiles.get(memberId, db);
    return { profile, moment: momentIn(this.clock.now(), profile.timeZone) };
  }

  async progress(member: AssessedMember, db = this.db): Promise<ProgressFacts> {
    const { userId } = member.profile;
    return {
      ...member,
      weights: await this.logs.list(userId, 'weight', {}, db),
      prescriptions: await this.treatment.versions(userId, db),
    };
  }
}
