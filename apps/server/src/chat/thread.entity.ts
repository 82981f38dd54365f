import type { Instant, ThreadKind, ThreadState } from '@stepwell/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('threads')
export class ThreadEntity implements ThreadState {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') memberId!: string;
  @Column('text') kind!: ThreadKind;
  @Column('int') lastSeq!: number;
  @InstantColumn({ nullable: true }) lastMessageAt!: Instant | null;
  @Column('int') memberReadSeq!: number;
  @Column('int') memberUnread!: number;
  @Column('int') staffReadSeq!: number;
  @Column('int') staffUnread!: number;
  @InstantColumn({ nullable: true }) waitingSince!: Instant | null;
  @Column('boolean') inQueue!: boolean;
  @Column('uuid', { nullable: true }) agentId!: string | null;
}
