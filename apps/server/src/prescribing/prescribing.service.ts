import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  acceptOrder,
  type AnnotatedPrescription,
  momentIn,
  type PrescriptionOrder,
} from '@stepwell/domain';
import { LogReader } from '../logs/logReader.ts';
import type { Actor } from '../platform/access/actor.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { ProfileService } from '../profile/profile.service.ts';
import { TreatmentService } from '../treatment/treatment.service.ts';
import { HistoryService } from './history.service.ts';
import { PrescriberNotesEntity } from './prescriberNotes.entity.ts';
import { PrescriptionEntity } from './prescription.entity.ts';
import { PrescriptionNews } from './prescriptionNews.ts';

@Injectable()
export class PrescribingService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly profiles: ProfileService,
    private readonly treatment: TreatmentService,
    private readonly history: HistoryService,
    private readonly logs: LogReader,
    private readonly assessments: Assessments,
    private readonly news: PrescriptionNews,
  ) {}

  async annotated(userId: string, db = this.db): Promise<AnnotatedPrescription[]> {
    const rows = await db.manager.find(PrescriberNotesEntity, {
      where: { userId },
      relations: { prescription: true },
      order: { prescription: { version: 'ASC' } },
    });
    return rows.map(({ prescription, ...notes }) => ({ ...notes, ...prescription }));
  }

  prescribe(
    doctor: Actor,
    memberId: string,
    order: PrescriptionOrder,
  ): Promise<AnnotatedPrescription> {
    return this.db.transaction(async tx => {
      await this.assessments.request(tx, memberId);
      const profile = await this.profiles.get(memberId, tx);
      const facts = {
        ...(await this.treatment.facts(profile, tx)),
        versions: await this.annotated(memberId, tx),
        checkIns: await this.logs.list(memberId, 'symptom', {}, tx),
        history: (await this.history.versions(memberId, tx)).at(-1),
      };
      const version = {
        ...acceptOrder(order, facts, momentIn(this.clock.now(), profile.timeZone)),
        id: randomUUID(),
        userId: memberId,
        doctorId: doctor.id,
        doctorName: doctor.displayName,
      };
      await tx.manager.insert(PrescriptionEntity, version);
      await tx.manager.insert(PrescriberNotesEntity, { ...version, prescriptionId: version.id });
      await this.news.announce(tx, facts.versions, version);
      return version;
    });
  }
}
