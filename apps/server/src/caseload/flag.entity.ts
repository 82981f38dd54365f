import type { FlagReader, FlagUrgency, Instant } from '@stepwell/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('flags')
export class FlagEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') memberId!: string;
  @Column('text') reader!: FlagReader;
  @Column('text') kind!: string;
  @Column('text') evidence!: string;
  @Column('text') urgency!: FlagUrgency;
  @Column('text') text!: string;
  @InstantColumn() raisedAt!: Instant;
  /** Those for whom an e-mail about it has been queued. */
  @Column('uuid', { array: true }) alertedIds!: string[];
  @InstantColumn({ nullable: true }) openedAt!: Instant | null;
  @InstantColumn({ nullable: true }) snoozedUntil!: Instant | null;
  @InstantColumn({ nullable: true }) resolvedAt!: Instant | null;
}

@Entity('flag_notes')
export class FlagNoteEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') memberId!: string;
  @Column('text') reader!: FlagReader;
  @Column('text') flagText!: string;
  @Column('text') note!: string;
  @InstantColumn({ nullable: true }) snoozedUntil!: Instant | null;
  @Column('uuid') authorId!: string;
  @Column('text') authorName!: string;
  @InstantColumn() createdAt!: Instant;
}
