import { Injectable } from '@nestjs/common';
import {
  type CarePlan,
  type DietPlan,
  type Dose,
  doseSchedule,
  type Log,
  type MedicalHistory,
  type Moment,
  type NoteAddition,
  type Prescription,
  type Profile,
  type RecordedVisit,
} from '@stepwell/domain';
import { LogReader } from '../logs/logReader.ts';
import { PlanRecords } from '../plans/planRecords.ts';
import { Database } from '../platform/database/database.ts';
import { HistoryService } from '../prescribing/history.service.ts';
import { TreatmentService } from '../treatment/treatment.service.ts';

/** The clinical part of a record, with nothing that is for staff only. Lists run oldest first. */
export interface CareRecord {
  profile: Profile;
  moment: Moment;
  medicalHistories: MedicalHistory[];
  weights: Log<'weight'>[];
  prescriptions: readonly Prescription[];
  doses: Dose[];
  symptoms: Log<'symptom'>[];
  carePlans: CarePlan[];
  dietPlans: DietPlan[];
  consultations: RecordedVisit[];
}

/** The one reading of a record behind the export, the FHIR bundle and the summary. */
@Injectable()
export class CareRecords {
  constructor(
    private readonly db: Database,
    private readonly histories: HistoryService,
    private readonly logs: LogReader,
    private readonly treatment: TreatmentService,
    private readonly plans: PlanRecords,
  ) {}

  async of(memberId: string): Promise<CareRecord> {
    const { profile, moment } = await this.plans.member(memberId);
    const facts = await this.treatment.facts(profile);
    return {
      profile,
      moment,
      medicalHistories: await this.histories.versions(memberId),
      weights: await this.logs.list(memberId, 'weight'),
      prescriptions: facts.versions,
      doses: doseSchedule(facts, moment.now),
      symptoms: await this.logs.list(memberId, 'symptom'),
      carePlans: (await this.plans.versions(memberId, 'care')) as CarePlan[],
      dietPlans: (await this.plans.versions(memberId, 'diet')) as DietPlan[],
      consultations: await this.visits(memberId),
    };
  }

  // A note is a draft until it is signed, so `notes` never holds an unsigned one.
  private async visits(memberId: string): Promise<RecordedVisit[]> {
    const visits = await this.db.sql<Omit<RecordedVisit, 'additions'>>`
      select consultations.*, member_id as user_id, doctor.display_name as doctor_name
      from consultations join users doctor on doctor.id = doctor_id
      where member_id = ${memberId} order by slot_start, consultations.id`;
    const additions = await this.db.sql<NoteAddition & { consultationId: string }>`
      select * from note_additions where member_id = ${memberId} order by signed_at, id`;
    return visits.map(visit => ({
      ...visit,
      additions: additions.filter(({ consultationId }) => consultationId === visit.id),
    }));
  }
}
