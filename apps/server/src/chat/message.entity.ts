import type { ChatMessage, Instant, MessageCard, Role } from '@stepwell/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../platform/database/columns.ts';

@Entity('messages')
export class MessageEntity implements ChatMessage {
  @PrimaryColumn('uuid') threadId!: string;
  @PrimaryColumn('int') seq!: number;
  @Column('uuid') id!: string;
  @Column('uuid') memberId!: string;
  @Column('text', { nullable: true }) clientId!: string | null;
  @Column('uuid') senderId!: string;
  @Column('text') senderName!: string;
  @Column('text') senderRole!: Role;
  @Column('text') kind!: ChatMessage['kind'];
  @Column('text') text!: string;
  @Column('jsonb', { nullable: true }) card!: MessageCard | null;
  @InstantColumn() createdAt!: Instant;
}
