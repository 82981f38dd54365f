import { Module } from '@nestjs/common';
import { ProfileModule } from '../profile/profile.module.ts';
import { TreatmentModule } from '../treatment/treatment.module.ts';
import { PrescribingController } from './prescribing.controller.ts';
import { PrescribingService } from './prescribing.service.ts';

@Module({
  imports: [ProfileModule, TreatmentModule],
  controllers: [PrescribingController],
  providers: [PrescribingService],
})
export class PrescribingModule {}
