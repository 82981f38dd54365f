import type { ClockTime, Instant, PlainDate } from '@stepwell/domain';
import { Column, Entity } from 'typeorm';
import { LogEntity } from '../logs/log.entity.ts';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('dose_logs')
export class DoseEntity extends LogEntity {
  @Column('uuid') prescriptionId!: string;
  @Column('float8') doseMg!: number;
  @Column('date') dueDate!: PlainDate;
  @InstantColumn() dueAt!: Instant | null;
  @Column('text') status!: string;
  @InstantColumn() takenAt!: Instant | null;
  @Column('text') site!: string | null;
  @Column('text') reason!: string | null;
}

@Entity('symptom_logs')
export class SymptomEntity extends LogEntity {
  @Column('date') date!: PlainDate;
  @Column('text') symptom!: string;
  @Column('text') severity!: string | null;
  @Column('text') appetite!: string | null;
  @Column('text') note!: string | null;
}

@Entity('supply_logs')
export class SupplyEntity extends LogEntity {
  @Column('date') date!: PlainDate;
  @Column('text') note!: string | null;
  @Column('boolean') solved!: boolean;
}

@Entity('reminder_logs')
export class ReminderEntity extends LogEntity {
  @Column('text') kind!: string;
  @Column('text') time!: ClockTime;
  @Column('int') weekday!: number | null;
  @Column('boolean') enabled!: boolean;
}
