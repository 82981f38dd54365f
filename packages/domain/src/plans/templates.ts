import { z } from 'zod';
import { Id, IdParams, listOf, requiredText, type Route } from '../api/index.ts';
import { PlanContent } from './content.ts';

export const MOST_PLAN_TEMPLATES = 50;

export const PlanTemplateName = z.object({ name: requiredText(60, 'Name the template.') });

const NewPlanTemplate = PlanTemplateName.extend({ content: PlanContent });
const PlanTemplate = NewPlanTemplate.extend({ id: Id });
export type PlanTemplate = z.infer<typeof PlanTemplate>;

const all = { path: '/plan-templates', topic: 'planTemplates' };
const one = { ...all, path: '/plan-templates/:id', params: IdParams };

export const planTemplateRoutes = {
  list: {
    ...all,
    method: 'GET',
    summary: 'The caller’s own plan templates, by name',
    reply: listOf(PlanTemplate),
  },
  save: {
    ...all,
    method: 'POST',
    summary: 'Save a plan’s content as a template',
    body: NewPlanTemplate,
    reply: PlanTemplate,
  },
  rename: { ...one, method: 'PATCH', summary: 'Rename a template', body: PlanTemplateName },
  remove: { ...one, method: 'DELETE', summary: 'Delete a template' },
} satisfies Record<string, Route>;
