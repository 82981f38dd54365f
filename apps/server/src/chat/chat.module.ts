import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ClinicModule } from '../clinic/clinic.module.ts';
import { ChatController } from './chat.controller.ts';
import { ChatGateway } from './chat.gateway.ts';
import { MessageEntity } from './message.entity.ts';
import { MessagesService } from './messages.service.ts';
import { ReadingService } from './reading.service.ts';
import { SavedRepliesService } from './savedReplies.service.ts';
import { SavedReplyEntity } from './savedReply.entity.ts';
import { ThreadEntity } from './thread.entity.ts';
import { ThreadAccess } from './threadAccess.ts';
import { ThreadsService } from './threads.service.ts';
import { UnreadMail } from './unreadMail.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([ThreadEntity, MessageEntity, SavedReplyEntity]),
    ClinicModule,
  ],
  controllers: [ChatController],
  providers: [
    ChatGateway,
    MessagesService,
    ReadingService,
    SavedRepliesService,
    ThreadAccess,
    ThreadsService,
    UnreadMail,
  ],
  exports: [MessagesService, ThreadAccess, ThreadsService],
})
export class ChatModule {}
