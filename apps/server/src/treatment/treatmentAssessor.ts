import { Injectable } from '@nestjs/common';
import {
  assessDoses,
  type Assessment,
  supplyFindings,
  treatmentRoutes,
  type UrgentReport,
  urgentSymptomFinding,
} from '@stepwell/domain';
import { LogReader } from '../logs/logReader.ts';
import { type AssessedMember, Assessments } from '../platform/assessments.ts';
import type { Database } from '../platform/database/database.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { TreatmentService } from './treatment.service.ts';

@Injectable()
export class TreatmentAssessor {
  constructor(
    private readonly treatment: TreatmentService,
    private readonly logs: LogReader,
    private readonly changes: Changes,
    assessments: Assessments,
  ) {
    assessments.add((db, member) => this.doses(db, member));
    assessments.add((db, member) => this.reports(db, member));
  }

  private async doses(db: Database, { profile, moment }: AssessedMember): Promise<Assessment> {
    const facts = await this.treatment.facts(profile, db);
    // Doses are derived, so a log, a new zone or time alone changes them with no write to announce it.
    if (facts.versions.length > 0)
      this.changes.forCareTeam(db, treatmentRoutes.doses.topic, profile.userId);
    return assessDoses(facts, moment);
  }

  private async reports(
    db: Database,
    { profile: { userId } }: AssessedMember,
  ): Promise<Assessment> {
    const urgent = await db.sql<UrgentReport>`
      select id, date, symptom, severity from urgent_reports where member_id = ${userId} order by date, id`;
    const supply = await this.logs.latest(userId, 'supply', db);
    return { findings: [...urgent.map(urgentSymptomFinding), ...supplyFindings(supply)] };
  }
}
