import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  CHAT_LIMITS,
  type ChatMessage,
  type ChatPayload,
  OTHER_SIDE,
  Problem,
  threadAfter,
  threadSideOf,
} from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { RateLimit } from '../platform/access/rateLimit.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { Sockets } from '../platform/realtime/sockets.ts';
import { MessageEntity } from './message.entity.ts';
import { unreadOf } from './reading.service.ts';
import { ThreadEntity } from './thread.entity.ts';
import { ThreadAccess, type ThreadKey } from './threadAccess.ts';
import { UnreadMail } from './unreadMail.ts';

type Content = Pick<ChatMessage, 'kind' | 'text'> & Partial<Pick<ChatMessage, 'card' | 'clientId'>>;

/** Stores and numbers messages. Nobody hears of one until it has been committed. */
@Injectable()
export class MessagesService {
  private readonly limit = new RateLimit(
    CHAT_LIMITS.perMinute,
    'You are sending messages too quickly. Wait a minute, then retry.',
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: ThreadAccess,
    private readonly mail: UnreadMail,
    private readonly assessments: Assessments,
    private readonly changes: Changes,
    private readonly sockets: Sockets,
  ) {}

  async send(sender: Actor, { threadId, ...typed }: ChatPayload<'message'>): Promise<ChatMessage> {
    const key = await this.access.open(sender, threadId, 'POST /threads/:id/messages');
    if (typed.card && key.kind === 'support')
      throw Problem.invalid({ card: 'Support cannot see your health record.' });
    return this.db.transaction(async tx => {
      const thread = await this.access.lock(tx, key);
      const { clientId } = typed;
      const stored =
        clientId &&
        (await tx.manager.findOneBy(MessageEntity, { threadId, senderId: sender.id, clientId }));
      if (stored) return this.remindOf(tx, thread, stored);
      await this.limit.spend(sender.id);
      return this.append(tx, thread, sender, { ...typed, kind: 'text' });
    });
  }

  /** For other subjects, which have settled access themselves. It does not count as an answer. */
  async post(
    tx: Database,
    sender: Actor,
    thread: ThreadKey,
    content: Content & { kind: 'comment' | 'event' },
  ): Promise<ChatMessage> {
    return this.append(tx, await this.access.lock(tx, thread), sender, content);
  }

  private async append(
    tx: Database,
    before: ThreadEntity,
    sender: Actor,
    { kind, text, card = null, clientId = null }: Content,
  ): Promise<ChatMessage> {
    const message: MessageEntity = {
      ...{ id: randomUUID(), threadId: before.id, seq: before.lastSeq + 1, clientId },
      ...{ senderId: sender.id, senderName: sender.displayName, senderRole: sender.role },
      ...{ memberId: before.memberId, kind, text, card, createdAt: this.clock.now() },
    };
    const changed = threadAfter(before, message);
    const thread = { ...before, ...changed };
    await tx.manager.insert(MessageEntity, message);
    await tx.manager.update(ThreadEntity, thread.id, changed);
    if (thread.kind !== 'support' && thread.waitingSince !== before.waitingSince)
      await this.assessments.request(tx, thread.memberId);

    const readers = await this.access.readers(tx, thread);
    const everyone = Object.values(readers).flat();
    const side = OTHER_SIDE[threadSideOf(sender.role)];
    await this.mail.schedule(tx, thread, side, readers[side]);
    this.changes.for(tx, 'chat', everyone);
    tx.afterCommit(() => {
      this.sockets.emit(everyone, 'message', message);
      this.sockets.emit(readers[side], 'unread', unreadOf(thread, side));
    });
    return message;
  }

  /** The instance that stored a resent message may have stopped before it told the other side. */
  private async remindOf(
    tx: Database,
    thread: ThreadEntity,
    stored: ChatMessage,
  ): Promise<ChatMessage> {
    const side = OTHER_SIDE[threadSideOf(stored.senderRole)];
    const readers = await this.access.readers(tx, thread);
    this.changes.for(tx, 'chat', readers[side]);
    tx.afterCommit(() => this.sockets.emit(readers[side], 'unread', unreadOf(thread, side)));
    return stored;
  }
}
