import type { Instant, MedicalHistory, OutsideGlp1, ScreeningKey } from '@stepwell/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('medical_histories')
export class HistoryEntity implements MedicalHistory {
  @PrimaryColumn('uuid') memberId!: string;
  @PrimaryColumn('int') version!: number;
  @Column('text', { array: true }) applies!: ScreeningKey[];
  @Column('text') conditions!: string;
  @Column('text') medicines!: string;
  @Column('text') allergies!: string;
  @Column('text') phone!: string;
  @Column('jsonb', { nullable: true }) outsideGlp1!: OutsideGlp1 | null;
  @InstantColumn() createdAt!: Instant;
}
