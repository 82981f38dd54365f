import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LogsModule } from '../logs/logs.module.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { TreatmentModule } from '../treatment/treatment.module.ts';
import { HistoryEntity } from './history.entity.ts';
import { HistoryService } from './history.service.ts';
import { PrescriberNotesEntity } from './prescriberNotes.entity.ts';
import { PrescribingController } from './prescribing.controller.ts';
import { PrescribingService } from './prescribing.service.ts';
import { PrescribingAssessor } from './prescribingAssessor.ts';
import { PrescriptionNews } from './prescriptionNews.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([HistoryEntity, PrescriberNotesEntity]),
    LogsModule,
    ProfileModule,
    TreatmentModule,
  ],
  controllers: [PrescribingController],
  providers: [HistoryService, PrescribingAssessor, PrescribingService, PrescriptionNews],
  exports: [HistoryService],
})
export class PrescribingModule {}
