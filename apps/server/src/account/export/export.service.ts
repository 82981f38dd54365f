import { Injectable } from '@nestjs/common';
import {
  EXPORTED_LOGS,
  ExportedRecords,
  findMilestones,
  LOG_TYPES,
  type LogRecord,
} from '@stepwell/domain';
import { LogReader } from '../../logs/logReader.ts';
import type { Actor } from '../../platform/access/actor.ts';
import { Database } from '../../platform/database/database.ts';
import { Clock } from '../../platform/ports.ts';
import { CareRecords } from '../careRecords.ts';
import { STAFF_ONLY } from './staffOnly.ts';
import { storedRows } from './storedRows.ts';

/** Drops what only sync needs, which frees `type` to mean an activity's. */
function* inExportShape(logs: LogRecord[], userId: string): Generator<object> {
  for (const { id, type, activityType, ...fields } of logs) {
    const ownerId = type === 'food' ? userId : undefined;
    yield { id, userId, ownerId, type: activityType, ...fields, deleted: undefined };
  }
}

@Injectable()
export class ExportService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly records: CareRecords,
    private readonly logs: LogReader,
  ) {}

  /** A `MemberExport` for `streamedJson`. All is read first, so a failure never leaves half a file. */
  async everythingAbout(member: Actor): Promise<object> {
    const document: Record<string, unknown> = await this.recordsOf(member);
    for (const type of LOG_TYPES)
      document[EXPORTED_LOGS[type]] = inExportShape(
        await this.logs.list(member.id, type),
        member.id,
      );
    return document;
  }

  private async recordsOf({ id, timeZone }: Actor): Promise<ExportedRecords> {
    const onboarded = timeZone !== null;
    const care = onboarded ? await this.records.of(id) : undefined;
    return ExportedRecords.parse({
      exportedAt: this.clock.now(),
      omitted: Object.values(STAFF_ONLY),
      profile: care?.profile ?? null,
      medicalHistories: care?.medicalHistories ?? [],
      milestones: care ? findMilestones(care.profile, care.weights) : [],
      prescriptions: care?.prescriptions ?? [],
      doseLogs: care?.doses ?? [],
      carePlans: care?.carePlans ?? [],
      dietPlans: care?.dietPlans ?? [],
      consultations: care?.consultations ?? [],
      ...(await storedRows(this.db, id)),
    });
  }
}
