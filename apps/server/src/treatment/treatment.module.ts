import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LogsModule } from '../logs/logs.module.ts';
import { PrescriptionEntity } from '../prescribing/prescription.entity.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { ReportReceipts } from './reportReceipts.ts';
import { TreatmentController } from './treatment.controller.ts';
import { TreatmentService } from './treatment.service.ts';
import { TreatmentAssessor } from './treatmentAssessor.ts';

@Module({
  imports: [TypeOrmModule.forFeature([PrescriptionEntity]), LogsModule, ProfileModule],
  controllers: [TreatmentController],
  providers: [ReportReceipts, TreatmentAssessor, TreatmentService],
  exports: [TreatmentService],
})
export class TreatmentModule {}
