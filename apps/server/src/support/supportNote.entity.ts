import type { Instant, SupportNote } from '@stepwell/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

/** Kept apart from messages, so that no path to the member can carry one. */
@Entity('support_notes')
export class SupportNoteEntity implements SupportNote {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') memberId!: string;
  @Column('text') authorName!: string;
  @Column('text') text!: string;
  @Column('boolean') forDoctor!: boolean;
  @InstantColumn() createdAt!: Instant;
}
