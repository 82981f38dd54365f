import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ClinicModule } from '../clinic/clinic.module.ts';
import { ChallengeEntity, ChallengeEntryEntity } from './challenge.entity.ts';
import { ChallengeReader } from './challengeReader.ts';
import { ChallengesController } from './challenges.controller.ts';
import { ChallengesService } from './challenges.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([ChallengeEntity, ChallengeEntryEntity]), ClinicModule],
  controllers: [ChallengesController],
  providers: [ChallengeReader, ChallengesService],
})
export class ChallengesModule {}
