import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ChatModule } from '../chat/chat.module.ts';
import { ClinicModule } from '../clinic/clinic.module.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { CallBackEntity } from './callBack.entity.ts';
import { CallBackMail } from './callBackMail.ts';
import { CallBacksController } from './callBacks.controller.ts';
import { CallBacksService } from './callBacks.service.ts';
import { QueueController } from './queue.controller.ts';
import { QueueService } from './queue.service.ts';
import { SupportNoteEntity } from './supportNote.entity.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([CallBackEntity, SupportNoteEntity]),
    ChatModule,
    ClinicModule,
    ProfileModule,
  ],
  controllers: [CallBacksController, QueueController],
  providers: [CallBackMail, CallBacksService, QueueService],
})
export class SupportModule {}
