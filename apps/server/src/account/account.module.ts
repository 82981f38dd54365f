import { Module } from '@nestjs/common';
import { ClinicModule } from '../clinic/clinic.module.ts';
import { ConsultationsModule } from '../consultations/consultations.module.ts';
import { LogsModule } from '../logs/logs.module.ts';
import { PlansModule } from '../plans/plans.module.ts';
import { PrescribingModule } from '../prescribing/prescribing.module.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { TreatmentModule } from '../treatment/treatment.module.ts';
import { AccountController } from './account.controller.ts';
import { CareRecords } from './careRecords.ts';
import { DeletionService } from './deletion.service.ts';
import { ExportService } from './export/export.service.ts';
import { FhirService } from './fhir/fhir.service.ts';
import { FileLimit } from './fileLimit.ts';
import { OpeningsService } from './openings.service.ts';
import { SummaryService } from './summary/summary.service.ts';

@Module({
  imports: [
    ClinicModule,
    ConsultationsModule,
    LogsModule,
    PlansModule,
    PrescribingModule,
    ProfileModule,
    TreatmentModule,
  ],
  controllers: [AccountController],
  providers: [
    CareRecords,
    DeletionService,
    ExportService,
    FhirService,
    FileLimit,
    OpeningsService,
    SummaryService,
  ],
})
export class AccountModule {}
