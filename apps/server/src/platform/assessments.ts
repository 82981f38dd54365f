import { Injectable } from '@nestjs/common';
import type { Assessment, Moment, Profile } from '@stepwell/domain';
import type { Database } from './database/database.ts';
import { Clock } from './ports.ts';

export interface AssessedMember {
  profile: Profile;
  moment: Moment;
}

export type Assessor = (db: Database, member: AssessedMember) => Promise<Assessment>;

/** How a subject raises flags without knowing the caseload, which runs the assessors. */
@Injectable()
export class Assessments {
  readonly assessors: Assessor[] = [];

  constructor(private readonly clock: Clock) {}

  /** Call it from a constructor. */
  add(assessor: Assessor): void {
    this.assessors.push(assessor);
  }

  /** Marks the record as changed. Its row lock also makes one member's transactions take turns. */
  async request(db: Database, ...memberIds: string[]): Promise<void> {
    await db.sql`
      update member_records set assess_at = least(assess_at, ${this.clock.now()})
      where member_id = any(${memberIds})`;
  }
}
