import type {
  Instant,
  PeriodFigures,
  PlainDate,
  PlanContent,
  PlanDecision,
  PlanKind,
  PlanTemplate,
  ProgressReview,
} from '@stepwell/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

abstract class AuthoredEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid', { name: 'member_id' }) userId!: string;
  @Column('uuid') authorId!: string;
  @Column('text') authorName!: string;
  @InstantColumn() createdAt!: Instant;
  @Column('date') date!: PlainDate;
}

abstract class DecisionEntity extends AuthoredEntity implements PlanDecision {
  @Column('text') kind!: PlanKind;
  @Column('int') version!: number;
  @Column('text', { nullable: true }) reason!: string | null;
  @Column('date', { nullable: true }) reviewOn!: PlainDate | null;
  @Column('float8') weightKg!: number;
  @Column('text', { nullable: true }) dose!: string | null;
  @Column('text', { array: true }) milestoneIds!: string[];
}

@Entity('plan_versions')
export class PlanVersionEntity extends DecisionEntity {
  @Column('jsonb') content!: PlanContent;
}

@Entity('plan_checks')
export class PlanCheckEntity extends DecisionEntity {}

@Entity('progress_reviews')
export class ProgressReviewEntity extends AuthoredEntity implements ProgressReview {
  @Column('text') text!: string;
  @Column('text', { array: true }) recommendations!: string[];
  @Column('jsonb') figures!: PeriodFigures;
}

@Entity('plan_templates')
export class PlanTemplateEntity implements PlanTemplate {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') ownerId!: string;
  @Column('text') name!: string;
  @Column('jsonb') content!: PlanContent;
}
