import type { SavedReply } from '@stepwell/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('saved_replies')
export class SavedReplyEntity implements SavedReply {
  @PrimaryColumn('uuid') ownerId!: string;
  @PrimaryColumn('uuid') id!: string;
  @Column('text') text!: string;
}
