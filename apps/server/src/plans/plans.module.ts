import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DraftsModule } from '../drafts/drafts.module.ts';
import { LogsModule } from '../logs/logs.module.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { TreatmentModule } from '../treatment/treatment.module.ts';
import { PlanAssessor } from './planAssessor.ts';
import { PlanMail } from './planMail.ts';
import { PlanRecords } from './planRecords.ts';
import { PlansController } from './plans.controller.ts';
import {
  PlanCheckEntity,
  PlanTemplateEntity,
  PlanVersionEntity,
  ProgressReviewEntity,
} from './plans.entity.ts';
import { PlansService } from './plans.service.ts';
import { ReviewsController } from './reviews.controller.ts';
import { ReviewsService } from './reviews.service.ts';
import { TemplatesController } from './templates.controller.ts';
import { TemplatesService } from './templates.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      PlanVersionEntity,
      PlanCheckEntity,
      ProgressReviewEntity,
      PlanTemplateEntity,
    ]),
    DraftsModule,
    LogsModule,
    ProfileModule,
    TreatmentModule,
  ],
  controllers: [PlansController, ReviewsController, TemplatesController],
  providers: [PlanAssessor, PlanMail, PlanRecords, PlansService, ReviewsService, TemplatesService],
  exports: [PlanRecords],
})
export class PlansModule {}
