import { Controller } from '@nestjs/common';
import {
  adminRoutes as routes,
  type Received,
  type Reply,
  type StaffAccount,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { CoverService } from './cover.service.ts';
import { StaffService } from './staff.service.ts';
import { WorkloadService } from './workload.service.ts';

@Controller()
export class StaffController {
  constructor(
    private readonly staff: StaffService,
    private readonly cover: CoverService,
    private readonly workload: WorkloadService,
  ) {}

  @Serves(routes.listStaff)
  @Access('admin')
  listStaff(): Promise<Reply<typeof routes.listStaff>> {
    return this.workload.listStaff();
  }

  @Serves(routes.createStaff)
  @Access('admin')
  createStaff(
    @CurrentActor() admin: Actor,
    @Input() { body }: Received<typeof routes.createStaff>,
  ): Promise<StaffAccount> {
    return this.staff.create(admin, body);
  }

  @Serves(routes.updateStaff)
  @Access('admin')
  updateStaff(
    @CurrentActor() admin: Actor,
    @Input() { params, body }: Received<typeof routes.updateStaff>,
  ): Promise<void> {
    return this.staff.update(admin, params.id, body);
  }

  @Serves(routes.deactivate)
  @Access('admin')
  deactivate(
    @CurrentActor() admin: Actor,
    @Input() { params, body }: Received<typeof routes.deactivate>,
  ): Promise<void> {
    return this.staff.deactivate(admin, params.id, body.toId);
  }

  @Serves(routes.reactivate)
  @Access('admin')
  reactivate(
    @CurrentActor() admin: Actor,
    @Input() { params }: Received<typeof routes.reactivate>,
  ): Promise<void> {
    return this.staff.reactivate(admin, params.id);
  }

  @Serves(routes.setCover)
  @Access('admin')
  setCover(
    @CurrentActor() admin: Actor,
    @Input() { params, body }: Received<typeof routes.setCover>,
  ): Promise<void> {
    return this.cover.set(admin, params.id, body);
  }

  @Serves(routes.endCover)
  @Access('admin')
  endCover(
    @CurrentActor() admin: Actor,
    @Input() { params }: Received<typeof routes.endCover>,
  ): Promise<void> {
    return this.cover.end(admin, params.id);
  }
}
