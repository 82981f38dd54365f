import type { PlainDate } from '@stepwell/domain';
import { Column, Entity } from 'typeorm';
import { LogEntity } from '../logs/log.entity.ts';

@Entity('weight_logs')
export class WeightEntity extends LogEntity {
  @Column('date') date!: PlainDate;
  @Column('float8') weightKg!: number;
  @Column('text') note!: string | null;
}
