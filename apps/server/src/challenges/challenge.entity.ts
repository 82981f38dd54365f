import type { ChallengeMetric, Instant, NewChallenge, PlainDate } from '@stepwell/domain';
import { Column, Entity, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('challenges')
export class ChallengeEntity implements NewChallenge {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') title!: string;
  @Column('text') metric!: ChallengeMetric;
  @Column('int') target!: number;
  @Column('date') startDate!: PlainDate;
  @Column('date') endDate!: PlainDate;
}

@Entity('challenge_entries')
export class ChallengeEntryEntity {
  @PrimaryColumn('uuid') memberId!: string;
  @PrimaryColumn('uuid') challengeId!: string;
  @Column('text') displayName!: string;
  /** A trigger on the activity logs keeps it current. */
  @Column('float8') progress!: number;
  @InstantColumn() joinedAt!: Instant;
}
