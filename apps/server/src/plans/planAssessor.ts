import { Injectable } from '@nestjs/common';
import { assessPlans } from '@stepwell/domain';
import { Assessments } from '../platform/assessments.ts';
import { PlanRecords } from './planRecords.ts';

@Injectable()
export class PlanAssessor {
  constructor(records: PlanRecords, assessments: Assessments) {
    assessments.add(async (db, member) =>
      assessPlans(
        await records.progress(member, db),
        await records.decisions(member.profile.userId, db),
      ),
    );
  }
}
