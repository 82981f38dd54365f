import type {
  CancelCause,
  ConsultationStatus,
  Instant,
  NoteAddition,
  VisitMode,
  VisitOutcome,
  VisitTopic,
} from '@stepwell/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('consultations')
export class ConsultationEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid', { name: 'member_id', nullable: true }) userId!: string | null;
  @Column('uuid') doctorId!: string;
  /** From the weekly hours, offered singly to the caseload, or offered to one member. */
  @Column('text') origin!: 'hours' | 'single' | 'personal';
  @InstantColumn() slotStart!: Instant;
  @InstantColumn() slotEnd!: Instant;
  /** The start, less the doctor's notice. */
  @InstantColumn() bookBy!: Instant;
  @Column('text') mode!: VisitMode;
  @Column('text', { array: true }) modes!: VisitMode[];
  @Column('text') status!: ConsultationStatus;
  @Column('text', { nullable: true }) link!: string | null;
  @Column('text', { nullable: true }) topic!: VisitTopic | null;
  @Column('text', { nullable: true }) reason!: string | null;
  @Column('uuid', { nullable: true }) replacesId!: string | null;
  @Column('uuid') calendarId!: string;
  @Column('int') calendarSequence!: number;
  @Column('text', { nullable: true }) cancelCause!: CancelCause | null;
  @Column('text', { nullable: true }) cancelReason!: string | null;
  @Column('text', { nullable: true }) outcome!: VisitOutcome | null;
  @Column('text', { nullable: true }) summary!: string | null;
  @Column('text', { nullable: true }) notes!: string | null;
  @Column('text', { nullable: true }) signedBy!: string | null;
  @InstantColumn({ nullable: true }) signedAt!: Instant | null;
}

/** A consultation that has been requested, and so has a member. */
export type Booking = ConsultationEntity & { userId: string };

@Entity('note_additions')
export class NoteAdditionEntity implements NoteAddition {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') consultationId!: string;
  @Column('uuid') memberId!: string;
  @Column('text') text!: string;
  @Column('text') signedBy!: string;
  @InstantColumn() signedAt!: Instant;
}
