import { Injectable } from '@nestjs/common';
import { CHAT_LIMITS, type List, Problem, type SavedReply, wholeList } from '@stepwell/domain';
import { Not } from 'typeorm';
import { Database } from '../platform/database/database.ts';
import { SavedReplyEntity } from './savedReply.entity.ts';

@Injectable()
export class SavedRepliesService {
  constructor(private readonly db: Database) {}

  async list(ownerId: string): Promise<List<SavedReply>> {
    return wholeList(
      await this.db.manager.find(SavedReplyEntity, { where: { ownerId }, order: { text: 'ASC' } }),
    );
  }

  async save(ownerId: string, { id, text }: SavedReply): Promise<void> {
    const others = await this.db.manager.countBy(SavedReplyEntity, { ownerId, id: Not(id) });
    if (others >= CHAT_LIMITS.savedReplies) {
      throw Problem.conflict(
        'too_many_replies',
        `You can keep ${CHAT_LIMITS.savedReplies} saved replies. Delete one first.`,
      );
    }
    await this.db.manager.upsert(SavedReplyEntity, { ownerId, id, text }, ['ownerId', 'id']);
  }

  async remove(ownerId: string, id: string): Promise<void> {
    await this.db.manager.delete(SavedReplyEntity, { ownerId, id });
  }
}
