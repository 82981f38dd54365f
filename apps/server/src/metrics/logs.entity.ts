import type { Instant, PlainDate } from '@stepwell/domain';
import { Column, Entity } from 'typeorm';
import { LogEntity } from '../logs/log.entity.ts';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('measurement_logs')
export class MeasurementEntity extends LogEntity {
  @Column('date') date!: PlainDate;
  @Column('float8') waistCm!: number | null;
  @Column('float8') hipCm!: number | null;
  @Column('float8') chestCm!: number | null;
  @Column('float8') armCm!: number | null;
  @Column('float8') thighCm!: number | null;
}

@Entity('water_logs')
export class WaterEntity extends LogEntity {
  @Column('date') date!: PlainDate;
  @Column('float8') ml!: number;
}

@Entity('sleep_logs')
export class SleepEntity extends LogEntity {
  @InstantColumn() start!: Instant;
  @InstantColumn() end!: Instant;
  @Column('int') minutes!: number;
  @Column('text') source!: string;
}

@Entity('activity_logs')
export class ActivityEntity extends LogEntity {
  @Column('date') date!: PlainDate;
  @Column('text') activityType!: string;
  @Column('float8') minutes!: number;
  @Column('int') steps!: number | null;
  @Column('text') source!: string;
}
