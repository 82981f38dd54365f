import { Controller } from '@nestjs/common';
import {
  type CallBack,
  callBackRoutes as routes,
  type List,
  type Received,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { CallBacksService } from './callBacks.service.ts';

@Controller()
export class CallBacksController {
  constructor(private readonly callBacks: CallBacksService) {}

  @Serves(routes.list)
  @Access('member', 'support')
  list(@CurrentActor() actor: Actor): Promise<List<CallBack>> {
    return this.callBacks.list(actor);
  }

  @Serves(routes.request)
  @Access('member')
  request(
    @CurrentActor() member: Actor,
    @Input() { body }: Received<typeof routes.request>,
  ): Promise<CallBack> {
    return this.callBacks.request(member, body);
  }

  @Serves(routes.cancel)
  @Access('member')
  cancel(
    @CurrentActor() member: Actor,
    @Input() { params }: Received<typeof routes.cancel>,
  ): Promise<CallBack> {
    return this.callBacks.cancel(member, params.id);
  }

  @Serves(routes.claim)
  @Access('support')
  claim(
    @CurrentActor() agent: Actor,
    @Input() { params }: Received<typeof routes.claim>,
  ): Promise<CallBack> {
    return this.callBacks.claim(agent, params.id);
  }

  @Serves(routes.logOutcome)
  @Access('support')
  logOutcome(
    @CurrentActor() agent: Actor,
    @Input() { params, body }: Received<typeof routes.logOutcome>,
  ): Promise<CallBack> {
    return this.callBacks.logOutcome(agent, params.id, body.outcome);
  }
}
