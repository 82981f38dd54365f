import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DraftsModule } from '../drafts/drafts.module.ts';
import { LogsModule } from '../logs/logs.module.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { TreatmentModule } from '../treatment/treatment.module.ts';
import { PlanMail } from './planMail.ts';
import { PlanRecords } from './planRecords.ts';
import { PlansController } from './plans.controller.ts';
import { PlanCheckEntity, PlanVersionEntity } from './plans.entity.ts';
import { PlansService } from './plans.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([PlanVersionEntity, PlanCheckEntity]),
    DraftsModule,
    LogsModule,
    ProfileModule,
    TreatmentModule,
  ],
  controllers: [PlansController],
  providers: [PlanMail, PlanRecords, PlansService],
  exports: [PlanRecords],
})
export class PlansModule {}
