import { Injectable } from '@nestjs/common';
import {
  assertPlanWriter,
  MOST_PLAN_TEMPLATES,
  type PlanTemplate,
  Problem,
} from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { Database } from '../platform/database/database.ts';
import { PlanTemplateEntity } from './plans.entity.ts';

/** Every query names the owner, so someone else's template is simply not found. */
@Injectable()
export class TemplatesService {
  constructor(private readonly db: Database) {}

  list(ownerId: string): Promise<PlanTemplate[]> {
    return this.db.manager.find(PlanTemplateEntity, { where: { ownerId }, order: { name: 'ASC' } });
  }

  async save(
    { id: ownerId, role }: Actor,
    template: Omit<PlanTemplate, 'id'>,
  ): Promise<PlanTemplate> {
    assertPlanWriter(role, template.content.kind);
    if ((await this.db.manager.countBy(PlanTemplateEntity, { ownerId })) >= MOST_PLAN_TEMPLATES) {
      throw Problem.conflict(
        'too_many_templates',
        `You can keep ${MOST_PLAN_TEMPLATES} templates. Delete one first.`,
      );
    }
    return this.db.manager.save(PlanTemplateEntity, { ...template, ownerId });
  }

  async rename(ownerId: string, id: string, name: string): Promise<void> {
    const { affected } = await this.db.manager.update(
      PlanTemplateEntity,
      { id, ownerId },
      { name },
    );
    if (!affected) throw Problem.notFound();
  }

  async remove(ownerId: string, id: string): Promise<void> {
    const { affected } = await this.db.manager.delete(PlanTemplateEntity, { id, ownerId });
    if (!affected) throw Problem.notFound();
  }
}
