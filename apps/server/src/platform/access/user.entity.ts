import type { Instant, Role } from '@stepwell/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

@Entity('users')
export class UserEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') role!: Role;
  @Column('text') email!: string;
  @Column('text') displayName!: string;
  @Column('text', { nullable: true }) qualifications!: string | null;
  @Column('boolean', { default: true }) takesNewMembers!: boolean;
  @InstantColumn({ nullable: true }) deactivatedAt!: Instant | null;
  @InstantColumn() createdAt!: Instant;
}
