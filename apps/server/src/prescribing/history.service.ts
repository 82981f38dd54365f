import { Injectable } from '@nestjs/common';
import {
  futureError,
  type HistoryAnswers,
  historyChanges,
  type MedicalHistory,
  momentIn,
  prescribingRoutes,
  Problem,
} from '@stepwell/domain';
import { CareAccess } from '../platform/access/careAccess.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { ProfileService } from '../profile/profile.service.ts';
import { HistoryEntity } from './history.entity.ts';

@Injectable()
export class HistoryService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly profiles: ProfileService,
    private readonly care: CareAccess,
    private readonly assessments: Assessments,
    private readonly changes: Changes,
  ) {}

  versions(memberId: string, db = this.db): Promise<MedicalHistory[]> {
    return db.manager.find(HistoryEntity, { where: { memberId }, order: { version: 'ASC' } });
  }

  /** By member. A number is part of the history, so it is for doctors only. */
  async phonesOf(memberIds: string[], db = this.db): Promise<Map<string, string>> {
    const rows = await db.sql<{ memberId: string; phone: string }>`
      select distinct on (member_id) member_id, phone from medical_histories
      where member_id = any(${memberIds}) order by member_id, version desc`;
    return new Map(rows.map(({ memberId, phone }) => [memberId, phone]));
  }

  /** Answers that change nothing make no version, and so no flag. */
  answer(memberId: string, answers: HistoryAnswers): Promise<MedicalHistory> {
    return this.db.transaction(async tx => {
      await this.assessments.request(tx, memberId);
      const { timeZone } = await this.profiles.get(memberId, tx);
      const moment = momentIn(this.clock.now(), timeZone);
      const errors =
        answers.outsideGlp1 &&
        futureError({ 'outsideGlp1.lastDoseOn': answers.outsideGlp1.lastDoseOn }, moment);
      if (errors) throw Problem.invalid(errors);

      const latest = (await this.versions(memberId, tx)).at(-1);
      if (latest && historyChanges(latest, answers).length === 0) return latest;

      const history = {
        ...answers,
        memberId,
        version: (latest?.version ?? 0) + 1,
        createdAt: moment.now,
      };
      await tx.manager.insert(HistoryEntity, history);
      // The coach is not even told that it has changed.
      const [team] = await this.care.teamsOf(tx, [memberId]);
      this.changes.for(tx, prescribingRoutes.history.topic, [memberId, ...(team?.doctorIds ?? [])]);
      return history;
    });
  }
}
