import type { PlainDate, PlannedStep, PrescriberNotes } from '@stepwell/domain';
import { Column, Entity, JoinColumn, OneToOne, PrimaryColumn } from 'typeorm';
import { PrescriptionEntity } from './prescription.entity.ts';

/** Apart from the prescription, so that nothing which reads one for a member or coach can hold them. */
@Entity('prescriber_notes')
export class PrescriberNotesEntity implements PrescriberNotes {
  @PrimaryColumn('uuid') prescriptionId!: string;
  @Column('uuid', { name: 'member_id' }) userId!: string;
  @Column('jsonb') plannedSteps!: PlannedStep[];
  @Column('date', { nullable: true }) reviewOn!: PlainDate | null;
  @Column('jsonb') warnings!: PrescriberNotes['warnings'];
  @Column('text', { nullable: true }) overrideReason!: string | null;

  @OneToOne(() => PrescriptionEntity)
  @JoinColumn({ name: 'prescription_id' })
  prescription!: PrescriptionEntity;
}
