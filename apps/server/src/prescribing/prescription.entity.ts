import type { Instant, PlainDate, Prescription, PrescriptionStatus } from '@stepwell/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('prescriptions')
export class PrescriptionEntity implements Prescription {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid', { name: 'member_id' }) userId!: string;
  @Column('int') version!: number;
  @Column('uuid') doctorId!: string;
  @Column('text') doctorName!: string;
  @Column('text') medicine!: string;
  @Column('float8') doseMg!: number;
  @Column('int') frequencyDays!: number;
  @Column('date') startDate!: PlainDate;
  @Column('text') status!: PrescriptionStatus;
  @Column('text', { nullable: true }) reason!: string | null;
  @Column('text', { nullable: true }) note!: string | null;
  @Column('date') effectiveOn!: PlainDate;
  @InstantColumn() effectiveAt!: Instant;
  @Column('date') firstDoseOn!: PlainDate;
  @InstantColumn() createdAt!: Instant;
}
