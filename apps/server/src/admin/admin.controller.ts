import { Controller } from '@nestjs/common';
import { adminRoutes as routes, type Received, type StaffAccount } from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { Handover } from './handover.ts';
import { StaffService } from './staff.service.ts';

@Controller()
export class AdminController {
  constructor(
    private readonly staff: StaffService,
    private readonly handover: Handover,
  ) {}

  @Serves(routes.createStaff)
  @Access('admin')
  createStaff(
    @CurrentActor() admin: Actor,
    @Input() { body }: Received<typeof routes.createStaff>,
  ): Promise<StaffAccount> {
    return this.staff.create(admin, body);
  }

  @Serves(routes.reassign)
  @Access('admin')
  reassign(
    @CurrentActor() admin: Actor,
    @Input() { body }: Received<typeof routes.reassign>,
  ): Promise<void> {
    return this.handover.reassign(admin, body.memberIds, body.toId);
  }
}
