import type { DiaryComment, Instant, PlainDate } from '@stepwell/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('diary_comments')
export class DiaryCommentEntity implements DiaryComment {
  @PrimaryColumn('uuid') memberId!: string;
  @PrimaryColumn('uuid') id!: string;
  @Column('date') date!: PlainDate;
  @Column('text') text!: string;
  @Column('uuid') authorId!: string;
  @Column('text') authorName!: string;
  @InstantColumn() createdAt!: Instant;
}
