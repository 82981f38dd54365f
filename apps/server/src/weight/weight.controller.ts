import { Controller } from '@nestjs/common';
import {
  type List,
  type Milestone,
  type Received,
  weightRoutes as routes,
  wholeList,
} from '@stepwell/domain';
import { Access } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { WeightService } from './weight.service.ts';

@Controller()
export class WeightController {
  constructor(private readonly weight: WeightService) {}

  @Serves(routes.milestones)
  @Access('member', 'doctor', 'coach')
  async milestones(
    @Input() { params }: Received<typeof routes.milestones>,
  ): Promise<List<Milestone>> {
    return wholeList(await this.weight.milestones(params.id));
  }
}
