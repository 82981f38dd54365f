import type { CallBack, Instant } from '@stepwell/domain';
import { Column, Entity, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from '../platform/access/user.entity.ts';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('call_backs')
export class CallBackEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') memberId!: string;
  @Column('text') phone!: string;
  @Column('text') topic!: CallBack['topic'];
  @Column('text', { nullable: true }) note!: string | null;
  @InstantColumn() windowStart!: Instant;
  @InstantColumn() windowEnd!: Instant;
  @Column('text', { default: 'requested' }) status!: CallBack['status'];
  @Column('uuid', { nullable: true }) agentId!: string | null;
  @InstantColumn({ nullable: true }) heldUntil!: Instant | null;
  @Column('int', { default: 0 }) attempts!: number;
  @InstantColumn({ nullable: true }) lastCalledAt!: Instant | null;
  @InstantColumn() createdAt!: Instant;

  @ManyToOne(() => UserEntity) @JoinColumn({ name: 'member_id' }) member!: UserEntity;
  @ManyToOne(() => UserEntity) @JoinColumn({ name: 'agent_id' }) agent!: UserEntity | null;
}
