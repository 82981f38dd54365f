import { Injectable } from '@nestjs/common';
import {
  momentIn,
  type Prescription,
  type PrescriptionOrder,
  Problem,
  timingOf,
} from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { ProfileService } from '../profile/profile.service.ts';
import { TreatmentService } from '../treatment/treatment.service.ts';
import { PrescriptionEntity } from './prescription.entity.ts';

@Injectable()
export class PrescribingService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly profiles: ProfileService,
    private readonly treatment: TreatmentService,
    private readonly assessments: Assessments,
    private readonly changes: Changes,
  ) {}

  prescribe(doctor: Actor, memberId: string, order: PrescriptionOrder): Promise<Prescription> {
    return this.db.transaction(async tx => {
      await this.assessments.request(tx, memberId);
      const versions = await this.treatment.versions(memberId, tx);
      if (order.basedOn !== versions.length) {
        throw Problem.conflict(
          'stale_version',
          'This prescription has been changed since you opened it.',
        );
      }
      const { timeZone } = await this.profiles.get(memberId, tx);
      const moment = momentIn(this.clock.now(), timeZone);
      this.changes.inRecord(tx, 'treatment', memberId);
      return tx.manager.save(PrescriptionEntity, {
        ...order,
        ...timingOf(order, versions, moment),
        userId: memberId,
        version: versions.length + 1,
        doctorId: doctor.id,
        doctorName: doctor.displayName,
        createdAt: moment.now,
      });
    });
  }
}
