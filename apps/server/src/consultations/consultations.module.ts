import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DraftsModule } from '../drafts/drafts.module.ts';
import { BookingMail } from './bookingMail.ts';
import { BookingsService } from './bookings.service.ts';
import { ConsultationEntity, NoteAdditionEntity } from './consultation.entity.ts';
import { ConsultationReader } from './consultationReader.ts';
import { ConsultationsController } from './consultations.controller.ts';
import { Diary } from './diary.ts';
import { HandoverService } from './handover.service.ts';
import { HoursController } from './hours.controller.ts';
import { HoursEntity, LastLinkEntity } from './hours.entity.ts';
import { HoursService } from './hours.service.ts';
import { Moves } from './moves.ts';
import { NotesService } from './notes.service.ts';
import { RequestsService } from './requests.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([ConsultationEntity, NoteAdditionEntity, HoursEntity, LastLinkEntity]),
    DraftsModule,
  ],
  controllers: [ConsultationsController, HoursController],
  providers: [
    BookingMail,
    BookingsService,
    ConsultationReader,
    Diary,
    HandoverService,
    HoursService,
    Moves,
    NotesService,
    RequestsService,
  ],
  exports: [HandoverService],
})
export class ConsultationsModule {}
