import { z } from 'zod';
import { Id } from '../api/index.ts';
import type { Role } from '../auth/index.ts';
import { Instant } from '../time/index.ts';
import { ChatMessage } from './message.ts';

/** Each kind is named after the role that answers it. */
export const ThreadKind = z.enum(['doctor', 'coach', 'support']);
export type ThreadKind = z.infer<typeof ThreadKind>;

/** A thread as one person sees it. */
export const Thread = z.object({
  id: Id,
  kind: ThreadKind,
  memberId: Id,
  memberName: z.string(),
  /** The member's current doctor or coach, or the agent who has claimed it. */
  staffId: Id.nullable(),
  staffName: z.string().nullable(),
  staffQualifications: z.string().nullable(),
  lastMessage: ChatMessage.pick({ seq: true, senderId: true, kind: true, text: true }).nullable(),
  lastMessageAt: Instant.nullable(),
  unread: z.int(),
  /** When the member wrote the first message that is still unanswered. */
  waitingSince: Instant.nullable(),
  /** A support thread is in the queue from its first message until it is resolved. */
  inQueue: z.boolean(),
});
export type Thread = z.infer<typeof Thread>;

/** Staff share one side, so what one has read stays read for whoever takes the thread over. */
export type ThreadSide = 'member' | 'staff';

export const OTHER_SIDE = { member: 'staff', staff: 'member' } as const;

export function threadSideOf(role: Role): ThreadSide {
  return role === 'member' ? 'member' : 'staff';
}

export interface ThreadState {
  kind: ThreadKind;
  lastSeq: number;
  lastMessageAt: Instant | null;
  memberUnread: number;
  staffUnread: number;
  waitingSince: Instant | null;
  inQueue: boolean;
  agentId: string | null;
}

type Written = Pick<ChatMessage, 'seq' | 'kind' | 'senderId' | 'senderRole' | 'createdAt'>;

/** What a new message changes. Only one typed in the thread starts a wait, ends it or reopens. */
export function threadAfter(thread: ThreadState, message: Written): Partial<ThreadState> {
  const fromMember = message.senderRole === 'member';
  const unread = fromMember ? 'staffUnread' : 'memberUnread';
  const counted = {
    lastSeq: message.seq,
    lastMessageAt: message.createdAt,
    [unread]: thread[unread] + 1,
  };
  if (message.kind !== 'text') return counted;
  const waitingSince = fromMember ? (thread.waitingSince ?? message.createdAt) : null;
  if (thread.kind !== 'support') return { ...counted, waitingSince };
  const agentId = thread.agentId ?? (fromMember ? null : message.senderId);
  return { ...counted, waitingSince, inQueue: true, agentId };
}
