import { Controller } from '@nestjs/common';
import { adminRoutes as routes, type Received } from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { Handover } from './handover.ts';

@Controller()
export class AdminController {
  constructor(private readonly handover: Handover) {}

  @Serves(routes.reassign)
  @Access('admin')
  reassign(
    @CurrentActor() admin: Actor,
    @Input() { body }: Received<typeof routes.reassign>,
  ): Promise<void> {
    return this.handover.reassign(admin, body.memberIds, body.toId);
  }
}
