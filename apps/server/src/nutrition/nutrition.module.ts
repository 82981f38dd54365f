import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ChatModule } from '../chat/chat.module.ts';
import { LogsModule } from '../logs/logs.module.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { DiaryService } from './diary.service.ts';
import { DiaryCommentEntity } from './diaryComment.entity.ts';
import { NutritionController } from './nutrition.controller.ts';

@Module({
  imports: [TypeOrmModule.forFeature([DiaryCommentEntity]), ChatModule, LogsModule, ProfileModule],
  controllers: [NutritionController],
  providers: [DiaryService],
})
export class NutritionModule {}
