import { Injectable } from '@nestjs/common';
import {
  type ConsultationDetail,
  type NoteAddition,
  type VisitNote,
  visitNoteKey,
} from '@stepwell/domain';
import { DraftsService } from '../drafts/drafts.service.ts';
import type { Actor } from '../platform/access/actor.ts';
import { Clock } from '../platform/ports.ts';
import { NoteAdditionEntity } from './consultation.entity.ts';
import { Moves } from './moves.ts';

@Injectable()
export class NotesService {
  constructor(
    private readonly clock: Clock,
    private readonly moves: Moves,
    private readonly drafts: DraftsService,
  ) {}

  sign(doctor: Actor, id: string, note: VisitNote): Promise<ConsultationDetail> {
    const fields = {
      ...this.signature(doctor),
      outcome: note.outcome,
      notes: note.notes || null,
      summary: note.summary || null,
    };
    return this.moves.make(doctor, id, 'sign', fields, (tx, { userId }) =>
      this.drafts.drop({ authorId: doctor.id, memberId: userId, key: visitNoteKey(id) }, tx),
    );
  }

  add(doctor: Actor, id: string, text: string): Promise<ConsultationDetail> {
    return this.moves.make(doctor, id, 'addToNote', {}, (tx, { userId }) =>
      tx.manager.insert(NoteAdditionEntity, {
        ...this.signature(doctor),
        consultationId: id,
        memberId: userId,
        text,
      }),
    );
  }

  private signature(doctor: Actor): Pick<NoteAddition, 'signedBy' | 'signedAt'> {
    return { signedBy: doctor.displayName, signedAt: this.clock.now() };
  }
}
