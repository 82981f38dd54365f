import type { DraftValues, StoredDraft } from '@stepwell/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('drafts')
export class DraftEntity implements StoredDraft {
  @PrimaryColumn('uuid') memberId!: string;
  @PrimaryColumn('uuid') authorId!: string;
  @PrimaryColumn('text') key!: string;
  @Column('simple-json', { name: 'content' }) values!: DraftValues;
}
