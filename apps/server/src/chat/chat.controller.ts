import { Controller } from '@nestjs/common';
import {
  type ChatMessage,
  chatRoutes as routes,
  type List,
  type Received,
  type Reply,
  type SavedReply,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { ReadingService } from './reading.service.ts';
import { SavedRepliesService } from './savedReplies.service.ts';
import { ThreadsService } from './threads.service.ts';

@Controller()
export class ChatController {
  constructor(
    private readonly threads: ThreadsService,
    private readonly reading: ReadingService,
    private readonly replies: SavedRepliesService,
  ) {}

  @Serves(routes.threads)
  @Access('member', 'doctor', 'coach', 'support')
  list(
    @CurrentActor() actor: Actor,
    @Input() { query }: Received<typeof routes.threads>,
  ): Promise<Reply<typeof routes.threads>> {
    return this.threads.list(actor, query);
  }

  @Serves(routes.messages)
  @Access('member', 'doctor', 'coach', 'support')
  messages(
    @CurrentActor() actor: Actor,
    @Input() { params, query }: Received<typeof routes.messages>,
  ): Promise<List<ChatMessage>> {
    return this.reading.history(actor, params.id, query.cursor);
  }

  @Serves(routes.noReplyNeeded)
  @Access('doctor', 'coach')
  noReplyNeeded(
    @CurrentActor() staff: Actor,
    @Input() { params, body }: Received<typeof routes.noReplyNeeded>,
  ): Promise<void> {
    return this.threads.settle(staff, params.id, body.upToSeq);
  }

  @Serves(routes.savedReplies)
  @Access('doctor', 'coach', 'support')
  savedReplies(@CurrentActor() staff: Actor): Promise<List<SavedReply>> {
    return this.replies.list(staff.id);
  }

  @Serves(routes.saveReply)
  @Access('doctor', 'coach', 'support')
  saveReply(
    @CurrentActor() staff: Actor,
    @Input() { params, body }: Received<typeof routes.saveReply>,
  ): Promise<void> {
    return this.replies.save(staff.id, { ...params, ...body });
  }

  @Serves(routes.deleteReply)
  @Access('doctor', 'coach', 'support')
  deleteReply(
    @CurrentActor() staff: Actor,
    @Input() { params }: Received<typeof routes.deleteReply>,
  ): Promise<void> {
    return this.replies.remove(staff.id, params.id);
  }
}
