import { Injectable } from '@nestjs/common';
import type { DraftValues, StoredDraft } from '@stepwell/domain';
import { Database } from '../platform/database/database.ts';
import { DraftEntity } from './draft.entity.ts';

type DraftAddress = Pick<DraftEntity, 'authorId' | 'memberId' | 'key'>;

/** Unpublished writing about a member. Only its author ever reads it. */
@Injectable()
export class DraftsService {
  constructor(private readonly db: Database) {}

  list(authorId: string, memberId: string): Promise<StoredDraft[]> {
    return this.db.manager.findBy(DraftEntity, { authorId, memberId });
  }

  async save(address: DraftAddress, values: DraftValues): Promise<void> {
    await this.db.manager.upsert(DraftEntity, { ...address, values }, [
      'memberId',
      'authorId',
      'key',
    ]);
  }

  /** Pass the publishing transaction, so that a refusal keeps the draft. */
  async drop(address: DraftAddress, db = this.db): Promise<void> {
    await db.manager.delete(DraftEntity, address);
  }
}
