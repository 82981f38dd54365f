import type { DateRange, Instant, VisitMode, WeeklyHours, WorkPeriod } from '@stepwell/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('weekly_hours')
export class HoursEntity implements WeeklyHours {
  @PrimaryColumn('uuid') doctorId!: string;
  @Column('text') timeZone!: string;
  @Column('text') introduction!: string;
  @Column('int') slotMinutes!: number;
  @Column('text', { array: true }) modes!: VisitMode[];
  @Column('int') noticeHours!: number;
  @Column('jsonb') periods!: WorkPeriod[];
  @Column('jsonb') daysOff!: DateRange[];
  @InstantColumn() filledAt!: Instant;
}

@Entity('last_links')
export class LastLinkEntity {
  @PrimaryColumn('uuid') doctorId!: string;
  @PrimaryColumn('text') mode!: VisitMode;
  @Column('text') link!: string;
}
