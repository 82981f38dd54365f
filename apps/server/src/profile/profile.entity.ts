import type { ActivityLevel, Goal, PlainDate, Sex, Units, ZoneChange } from '@stepwell/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('profiles')
export class ProfileEntity {
  @PrimaryColumn('uuid', { name: 'member_id' }) userId!: string;
  @Column('date') dob!: PlainDate;
  @Column('text') sex!: Sex;
  @Column('float8') heightCm!: number;
  @Column('float8') startWeightKg!: number;
  @Column('float8') goalWeightKg!: number;
  @Column('date', { nullable: true }) goalDate!: PlainDate | null;
  @Column('text') activityLevel!: ActivityLevel;
  @Column('text', { array: true }) foodPrefs!: string[];
  @Column('boolean') onGlp1!: boolean;
  @Column('text') timeZone!: string;
  @Column('text') units!: Units;
  @Column('date') joinedOn!: PlainDate;
  @Column('jsonb') goals!: Goal[];
  @Column('jsonb') zones!: ZoneChange[];
  @Column('uuid', { name: 'doctor_id', nullable: true }) assignedDoctorId!: string | null;
  @Column('uuid', { name: 'coach_id', nullable: true }) assignedCoachId!: string | null;
}
