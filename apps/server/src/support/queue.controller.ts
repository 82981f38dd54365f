import { Controller } from '@nestjs/common';
import { type Received, type Reply, supportRoutes as routes } from '@stepwell/domain';
import { ThreadsService } from '../chat/threads.service.ts';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { QueueService } from './queue.service.ts';

@Controller()
export class QueueController {
  constructor(
    private readonly queue: QueueService,
    private readonly threads: ThreadsService,
  ) {}

  @Serves(routes.queue)
  @Access('support')
  list(
    @CurrentActor() agent: Actor,
    @Input() { query }: Received<typeof routes.queue>,
  ): Promise<Reply<typeof routes.queue>> {
    return this.queue.list(agent, query);
  }

  @Serves(routes.details)
  @Access('support')
  details(
    @CurrentActor() agent: Actor,
    @Input() { params }: Received<typeof routes.details>,
  ): Promise<Reply<typeof routes.details>> {
    return this.queue.details(agent, params.id);
  }

  @Serves(routes.claim)
  @Access('support')
  claim(
    @CurrentActor() agent: Actor,
    @Input() { params }: Received<typeof routes.claim>,
  ): Promise<void> {
    return this.queue.claim(agent, params.id);
  }

  @Serves(routes.transfer)
  @Access('support')
  transfer(
    @CurrentActor() agent: Actor,
    @Input() { params, body }: Received<typeof routes.transfer>,
  ): Promise<void> {
    return this.queue.transfer(agent, params.id, body.agentId);
  }

  @Serves(routes.resolve)
  @Access('support')
  resolve(
    @CurrentActor() agent: Actor,
    @Input() { params, body }: Received<typeof routes.resolve>,
  ): Promise<void> {
    return this.threads.settle(agent, params.id, body.upToSeq);
  }

  @Serves(routes.addNote)
  @Access('support')
  addNote(
    @CurrentActor() agent: Actor,
    @Input() { params, body }: Received<typeof routes.addNote>,
  ): Promise<void> {
    return this.queue.addNote(agent, params.id, body.text);
  }

  @Serves(routes.passToDoctor)
  @Access('support')
  passToDoctor(
    @CurrentActor() agent: Actor,
    @Input() { params, body }: Received<typeof routes.passToDoctor>,
  ): Promise<void> {
    return this.queue.passToDoctor(agent, params.id, body.text);
  }
}
