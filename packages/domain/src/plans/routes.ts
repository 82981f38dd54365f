import { IdParams, listOf, type Route } from '../api/index.ts';
import {
  CarePlan,
  CarePlanOrder,
  DietPlan,
  DietPlanOrder,
  PlanCheckOrder,
  PlanDecision,
} from './versions.ts';

const ofMember = { topic: 'plans', params: IdParams };

export const planRoutes = {
  carePlans: {
    ...ofMember,
    method: 'GET',
    path: '/members/:id/care-plans',
    summary: 'Every version of a member’s care plan, oldest first',
    reply: listOf(CarePlan),
  },
  publishCarePlan: {
    ...ofMember,
    method: 'POST',
    path: '/members/:id/care-plans',
    summary: 'Publish the next version of the care plan',
    body: CarePlanOrder,
    reply: CarePlan,
  },
  dietPlans: {
    ...ofMember,
    method: 'GET',
    path: '/members/:id/diet-plans',
    summary: 'Every version of a member’s diet plan, oldest first',
    reply: listOf(DietPlan),
  },
  publishDietPlan: {
    ...ofMember,
    method: 'POST',
    path: '/members/:id/diet-plans',
    summary: 'Publish the next version of the diet plan',
    body: DietPlanOrder,
    reply: DietPlan,
  },
  checks: {
    ...ofMember,
    method: 'GET',
    path: '/members/:id/plan-checks',
    summary: 'Each time that a plan was found to need no change, oldest first',
    reply: listOf(PlanDecision),
  },
  check: {
    ...ofMember,
    method: 'POST',
    path: '/members/:id/plan-checks',
    summary: 'Record that the current version needs no change',
    body: PlanCheckOrder,
    reply: PlanDecision,
  },
} satisfies Record<string, Route>;
