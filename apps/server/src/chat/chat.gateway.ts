import { SubscribeMessage } from '@nestjs/websockets';
import { chatEvents, type ChatPayload, type ChatReplies } from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Gateway, Payload } from '../platform/realtime/gateway.ts';
import { MessagesService } from './messages.service.ts';
import { ReadingService } from './reading.service.ts';

@Gateway()
export class ChatGateway {
  constructor(
    private readonly messages: MessagesService,
    private readonly reading: ReadingService,
  ) {}

  /** Joining subscribes to nothing: a message goes to whoever may read its thread when it is sent. */
  @SubscribeMessage('join')
  @Access('member', 'doctor', 'coach', 'support')
  join(
    @CurrentActor() actor: Actor,
    @Payload(chatEvents.join) payload: ChatPayload<'join'>,
  ): Promise<ChatReplies['join']> {
    return this.reading.catchUp(actor, payload);
  }

  @SubscribeMessage('message')
  @Access('member', 'doctor', 'coach', 'support')
  message(
    @CurrentActor() actor: Actor,
    @Payload(chatEvents.message) payload: ChatPayload<'message'>,
  ): Promise<ChatReplies['message']> {
    return this.messages.send(actor, payload);
  }

  @SubscribeMessage('read')
  @Access('member', 'doctor', 'coach', 'support')
  read(
    @CurrentActor() actor: Actor,
    @Payload(chatEvents.read) payload: ChatPayload<'read'>,
  ): Promise<ChatReplies['read']> {
    return this.reading.markRead(actor, payload);
  }
}
