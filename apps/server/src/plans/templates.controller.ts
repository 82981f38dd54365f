import { Controller } from '@nestjs/common';
import {
  type List,
  type PlanTemplate,
  planTemplateRoutes as routes,
  type Received,
  wholeList,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { TemplatesService } from './templates.service.ts';

@Controller()
export class TemplatesController {
  constructor(private readonly templates: TemplatesService) {}

  @Serves(routes.list)
  @Access('doctor', 'coach')
  async list(@CurrentActor() owner: Actor): Promise<List<PlanTemplate>> {
    return wholeList(await this.templates.list(owner.id));
  }

  @Serves(routes.save)
  @Access('doctor', 'coach')
  save(
    @CurrentActor() owner: Actor,
    @Input() { body }: Received<typeof routes.save>,
  ): Promise<PlanTemplate> {
    return this.templates.save(owner, body);
  }

  @Serves(routes.rename)
  @Access('doctor', 'coach')
  rename(
    @CurrentActor() owner: Actor,
    @Input() { params, body }: Received<typeof routes.rename>,
  ): Promise<void> {
    return this.templates.rename(owner.id, params.id, body.name);
  }

  @Serves(routes.remove)
  @Access('doctor', 'coach')
  remove(
    @CurrentActor() owner: Actor,
    @Input() { params }: Received<typeof routes.remove>,
  ): Promise<void> {
    return this.templates.remove(owner.id, params.id);
  }
}
