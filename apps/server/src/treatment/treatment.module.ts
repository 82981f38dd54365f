import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LogsModule } from '../logs/logs.module.ts';
import { PrescriptionEntity } from '../prescribing/prescription.entity.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { TreatmentController } from './treatment.controller.ts';
import { TreatmentService } from './treatment.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([PrescriptionEntity]), LogsModule, ProfileModule],
  controllers: [TreatmentController],
  providers: [TreatmentService],
  exports: [TreatmentService],
})
export class TreatmentModule {}
