import { randomUUID } from 'node:crypto';
import {
  type ChatMessage,
  chatRoutes,
  type MessageCard,
  type Thread,
  type ThreadKind,
} from '@stepwell/domain';
import { Sessions } from '@stepwell/server';
import { MessagesService } from '../../apps/server/src/chat/messages.service.ts';
import { ReadingService } from '../../apps/server/src/chat/reading.service.ts';
import type { ClinicDriver, Person } from '../support/clinicDriver.ts';

/** The member's thread of that kind, as `viewer` sees it now. */
export async function threadOf(member: Person, kind: ThreadKind, viewer = member): Promise<Thread> {
  const { items } = await viewer.api(chatRoutes.threads, { query: { memberId: member.id } });
  return items.find(thread => thread.kind === kind) as Thread;
}

export interface Talk {
  id: string;
  say: (sender: Person, text: string, card?: MessageCard) => Promise<ChatMessage>;
  read: (reader: Person) => Promise<unknown>;
}

/** Does what the socket's events do, for a server that need not be listening. */
export async function talkIn(
  { server }: ClinicDriver,
  member: Person,
  kind: ThreadKind,
): Promise<Talk> {
  const { id: threadId } = await threadOf(member, kind);
  const actor = async (person: Person) => server.get(Sessions).actorFor(await person.token());
  return {
    id: threadId,
    say: async (sender, text, card) =>
      server
        .get(MessagesService)
        .send(await actor(sender), { threadId, text, card: card ?? null, clientId: randomUUID() }),
    read: async reader =>
      server.get(ReadingService).markRead(await actor(reader), { threadId, upToSeq: null }),
  };
}
