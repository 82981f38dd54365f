import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LogsModule } from '../logs/logs.module.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { CaseloadController } from './caseload.controller.ts';
import { CaseloadService } from './caseload.service.ts';
import { FlagEntity, FlagNoteEntity } from './flag.entity.ts';
import { FlagsService } from './flags.service.ts';
import { FlagStore } from './flagStore.ts';
import { FlagSweep } from './flagSweep.ts';
import { UrgentAlerts } from './urgentAlerts.ts';
import { WeightAssessor } from './weightAssessor.ts';

@Module({
  imports: [TypeOrmModule.forFeature([FlagEntity, FlagNoteEntity]), LogsModule, ProfileModule],
  controllers: [CaseloadController],
  providers: [CaseloadService, FlagsService, FlagStore, FlagSweep, UrgentAlerts, WeightAssessor],
  exports: [FlagsService],
})
export class CaseloadModule {}
