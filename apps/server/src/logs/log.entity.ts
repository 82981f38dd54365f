import type { Instant, PlainDate } from '@stepwell/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

/** The columns that every log table has. A tombstone's other columns are null. */
export abstract class LogEntity {
  @PrimaryColumn('uuid') memberId!: string;
  @PrimaryColumn('text') id!: string;
  @InstantColumn() editedAt!: Instant;
  @Column('boolean') deleted!: boolean;
  /** The member's day that the record belongs to, if its type has one. */
  @Column('date') day!: PlainDate | null;
}

@Entity('acknowledgement_logs')
export class AcknowledgementEntity extends LogEntity {
  @InstantColumn() seenAt!: Instant;
}
