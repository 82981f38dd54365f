import { Injectable } from '@nestjs/common';
import {
  type Dose,
  doseSchedule,
  type Prescription,
  type Profile,
  type TreatmentFacts,
} from '@stepwell/domain';
import { LogReader } from '../logs/logReader.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { PrescriptionEntity } from '../prescribing/prescription.entity.ts';
import { ProfileService } from '../profile/profile.service.ts';

@Injectable()
export class TreatmentService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly profiles: ProfileService,
    private readonly logs: LogReader,
  ) {}

  versions(userId: string, db = this.db): Promise<Prescription[]> {
    return db.manager.find(PrescriptionEntity, { where: { userId }, order: { version: 'ASC' } });
  }

  async facts({ userId, zones }: Profile, db = this.db): Promise<TreatmentFacts> {
    return {
      versions: await this.versions(userId, db),
      answers: await this.logs.list(userId, 'dose', {}, db),
      reminders: await this.logs.list(userId, 'reminder', {}, db),
      zones,
    };
  }

  async doses(memberId: string): Promise<Dose[]> {
    return doseSchedule(await this.facts(await this.profiles.get(memberId)), this.clock.now());
  }
}
