import type { Clinic, ClockTime } from '@stepwell/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('clinic')
export class ClinicEntity implements Clinic {
  /** Always true: there is one clinic. */
  @PrimaryColumn('boolean') id!: boolean;
  @Column('text') name!: string;
  @Column('text') timeZone!: string;
  @Column('int', { array: true }) openDays!: number[];
  @Column('text') opensAt!: ClockTime;
  @Column('text') closesAt!: ClockTime;
  @Column('int') replyHours!: number;
  @Column('text', { nullable: true }) phone!: string | null;
  @Column('text', { nullable: true }) supportPhone!: string | null;
  @Column('text', { nullable: true }) emergencyPhone!: string | null;
}
