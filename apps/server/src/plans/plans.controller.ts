import { Controller } from '@nestjs/common';
import {
  type List,
  PLAN_WRITERS,
  type PlanDecision,
  planRoutes as routes,
  type PlanVersion,
  type Received,
  wholeList,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { PlanRecords } from './planRecords.ts';
import { PlansService } from './plans.service.ts';

@Controller()
export class PlansController {
  constructor(
    private readonly records: PlanRecords,
    private readonly plans: PlansService,
  ) {}

  @Serves(routes.carePlans)
  @Access('member', 'doctor', 'coach')
  async carePlans(
    @Input() { params }: Received<typeof routes.carePlans>,
  ): Promise<List<PlanVersion>> {
    return wholeList(await this.records.versions(params.id, 'care'));
  }

  @Serves(routes.publishCarePlan)
  @Access(...PLAN_WRITERS.care)
  publishCarePlan(
    @CurrentActor() author: Actor,
    @Input() { params, body }: Received<typeof routes.publishCarePlan>,
  ): Promise<PlanVersion> {
    return this.plans.publish(author, params.id, { ...body, kind: 'care' });
  }

  @Serves(routes.dietPlans)
  @Access('member', 'doctor', 'coach')
  async dietPlans(
    @Input() { params }: Received<typeof routes.dietPlans>,
  ): Promise<List<PlanVersion>> {
    return wholeList(await this.records.versions(params.id, 'diet'));
  }

  @Serves(routes.publishDietPlan)
  @Access(...PLAN_WRITERS.diet)
  publishDietPlan(
    @CurrentActor() author: Actor,
    @Input() { params, body }: Received<typeof routes.publishDietPlan>,
  ): Promise<PlanVersion> {
    return this.plans.publish(author, params.id, { ...body, kind: 'diet' });
  }

  @Serves(routes.checks)
  @Access('member', 'doctor', 'coach')
  async checks(@Input() { params }: Received<typeof routes.checks>): Promise<List<PlanDecision>> {
    return wholeList(await this.records.checks(params.id));
  }

  @Serves(routes.check)
  @Access('doctor', 'coach')
  check(
    @CurrentActor() author: Actor,
    @Input() { params, body }: Received<typeof routes.check>,
  ): Promise<PlanDecision> {
    return this.plans.recordNoChange(author, params.id, body);
  }
}
