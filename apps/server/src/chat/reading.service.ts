import { Injectable } from '@nestjs/common';
import {
  CHAT_LIMITS,
  type ChatMessage,
  type ChatPayload,
  type ChatReplies,
  type List,
  type ThreadSide,
  threadSideOf,
  type UnreadEvent,
} from '@stepwell/domain';
import { Between, MoreThan, Not } from 'typeorm';
import type { Actor } from '../platform/access/actor.ts';
import { Database } from '../platform/database/database.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { Sockets } from '../platform/realtime/sockets.ts';
import { MessageEntity } from './message.entity.ts';
import { ThreadEntity } from './thread.entity.ts';
import { ThreadAccess } from './threadAccess.ts';
import { UnreadMail } from './unreadMail.ts';

const READING = 'GET /threads/:id/messages';

export function unreadOf(thread: ThreadEntity, side: ThreadSide): UnreadEvent {
  return {
    threadId: thread.id,
    count: thread[`${side}Unread`],
    lastSeq: thread.lastSeq,
    readSeq: thread[`${side}ReadSeq`],
    otherReadSeq: side === 'member' ? thread.staffReadSeq : thread.memberReadSeq,
  };
}

/** A thread's history, and how far each side has read it. */
@Injectable()
export class ReadingService {
  constructor(
    private readonly db: Database,
    private readonly access: ThreadAccess,
    private readonly mail: UnreadMail,
    private readonly changes: Changes,
    private readonly sockets: Sockets,
  ) {}

  async catchUp(
    reader: Actor,
    { threadId, afterSeq }: ChatPayload<'join'>,
  ): Promise<ChatReplies['join']> {
    const thread = await this.access.open(reader, threadId, READING);
    const items = await this.pageEndingAt(threadId, thread.lastSeq, afterSeq);
    return { ...unreadOf(thread, threadSideOf(reader.role)), items };
  }

  async history(reader: Actor, threadId: string, cursor?: string): Promise<List<ChatMessage>> {
    const { lastSeq } = await this.access.open(reader, threadId, READING);
    const items = await this.pageEndingAt(threadId, Math.min(lastSeq, Number(cursor ?? lastSeq)));
    const earlier = (items[0]?.seq ?? 1) - 1;
    return { items, next: earlier > 0 ? String(earlier) : null };
  }

  async markRead(reader: Actor, { threadId, upToSeq }: ChatPayload<'read'>): Promise<UnreadEvent> {
    const key = await this.access.open(reader, threadId, READING);
    const side = threadSideOf(reader.role);
    return this.db.transaction(async tx => {
      const before = await this.access.lock(tx, key);
      const readSeq = Math.min(upToSeq ?? before.lastSeq, before.lastSeq);
      if (readSeq <= before[`${side}ReadSeq`]) return unreadOf(before, side);

      const unread = await tx.manager.countBy(MessageEntity, {
        threadId,
        seq: MoreThan(readSeq),
        senderRole: side === 'member' ? Not('member' as const) : 'member',
      });
      const changed = { [`${side}ReadSeq`]: readSeq, [`${side}Unread`]: unread };
      const thread = { ...before, ...changed };
      await tx.manager.update(ThreadEntity, threadId, changed);

      const readers = await this.access.readers(tx, thread);
      if (unread > 0) await this.mail.schedule(tx, thread, side, readers[side]);
      this.changes.for(tx, 'chat', readers[side]);
      tx.afterCommit(() => {
        this.sockets.emit(readers.member, 'unread', unreadOf(thread, 'member'));
        this.sockets.emit(readers.staff, 'unread', unreadOf(thread, 'staff'));
      });
      return unreadOf(thread, side);
    });
  }

  // No number is skipped, so a page is a range of the key, however long the thread.
  private pageEndingAt(threadId: string, lastSeq: number, afterSeq = 0): Promise<ChatMessage[]> {
    const firstSeq = Math.max(afterSeq, lastSeq - CHAT_LIMITS.page) + 1;
    if (firstSeq > lastSeq) return Promise.resolve([]);
    return this.db.manager.find(MessageEntity, {
      where: { threadId, seq: Between(firstSeq, lastSeq) },
      order: { seq: 'ASC' },
    });
  }
}
