import { planTemplateRoutes } from '@stepwell/domain';
import { A_CARE_PLAN, A_DIET_PLAN, publishDietPlan } from '../../scenes/plans.ts';
import { COACHES, DOCTORS, OWNER_AND_CARE_TEAM } from './callers.ts';

const CARE_TEAM = ['doctor', 'coach'];

const newMeals = () => ({ meals: [{ slot: 'lunch', suggestion: crypto.randomUUID() }] });

async function afterADietPlan({ clinic, owner }) {
  const { version } = await publishDietPlan(clinic.coach, owner, newMeals());
  return { ...newMeals(), kind: 'diet', basedOn: version, reason: 'More variety.' };
}

const aTemplate = { name: 'Gentle start', content: { kind: 'diet', ...A_DIET_PLAN } };
const theCoachsTemplate = ({ coach }) => coach.api(planTemplateRoutes.save, { body: aTemplate });

export default {
  'GET /members/:id/care-plans': { allow: OWNER_AND_CARE_TEAM },
  'POST /members/:id/care-plans': { allow: ['doctor'], body: { ...A_CARE_PLAN, basedOn: 0 } },
  'GET /members/:id/diet-plans': { allow: OWNER_AND_CARE_TEAM },
  'POST /members/:id/diet-plans': { allow: CARE_TEAM, body: afterADietPlan },
  'GET /members/:id/plan-checks': { allow: OWNER_AND_CARE_TEAM },
  'POST /members/:id/plan-checks': { allow: CARE_TEAM, body: afterADietPlan },
  'GET /members/:id/reviews': { allow: OWNER_AND_CARE_TEAM },
  'POST /members/:id/reviews': { allow: CARE_TEAM, body: { text: 'A good month.' } },
  'GET /members/:id/period-figures': { allow: CARE_TEAM },
  'GET /plan-templates': { allow: [...DOCTORS, ...COACHES] },
  'POST /plan-templates': { allow: [...DOCTORS, ...COACHES], body: aTemplate },
  'PATCH /plan-templates/:id': {
    allow: ['coach'],
    params: theCoachsTemplate,
    body: { name: 'Week one' },
  },
  'DELETE /plan-templates/:id': { allow: ['coach'], params: theCoachsTemplate },
};
