import { Controller } from '@nestjs/common';
import {
  adminRoutes as routes,
  type AuditEntry,
  type List,
  type MemberAssignment,
  type Received,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { AssignmentsService } from './assignments.service.ts';
import { AuditService } from './audit.service.ts';

@Controller()
export class AdminController {
  constructor(
    private readonly assignments: AssignmentsService,
    private readonly audit: AuditService,
  ) {}

  @Serves(routes.listMembers)
  @Access('admin')
  listMembers(
    @Input() { query }: Received<typeof routes.listMembers>,
  ): Promise<List<MemberAssignment>> {
    return this.assignments.listMembers(query);
  }

  @Serves(routes.reassign)
  @Access('admin')
  reassign(
    @CurrentActor() admin: Actor,
    @Input() { body }: Received<typeof routes.reassign>,
  ): Promise<void> {
    return this.assignments.reassignMembers(admin, body.memberIds, body.toId);
  }

  @Serves(routes.transferCaseload)
  @Access('admin')
  transferCaseload(
    @CurrentActor() admin: Actor,
    @Input() { params, body }: Received<typeof routes.transferCaseload>,
  ): Promise<void> {
    return this.assignments.transferCaseload(admin, params.id, body.toId);
  }

  @Serves(routes.listAuditEntries)
  @Access('admin')
  listAuditEntries(
    @Input() { query }: Received<typeof routes.listAuditEntries>,
  ): Promise<List<AuditEntry>> {
    return this.audit.listEntries(query);
  }
}
