import { A_CARE_PLAN, publishDietPlan } from '../../scenes/plans.ts';
import { OWNER_AND_CARE_TEAM } from './callers.ts';

const CARE_TEAM = ['doctor', 'coach'];

const newMeals = () => ({ meals: [{ slot: 'lunch', suggestion: crypto.randomUUID() }] });

async function afterADietPlan({ clinic, owner }) {
  const { version } = await publishDietPlan(clinic.coach, owner, newMeals());
  return { ...newMeals(), kind: 'diet', basedOn: version, reason: 'More variety.' };
}

export default {
  'GET /members/:id/care-plans': { allow: OWNER_AND_CARE_TEAM },
  'POST /members/:id/care-plans': { allow: ['doctor'], body: { ...A_CARE_PLAN, basedOn: 0 } },
  'GET /members/:id/diet-plans': { allow: OWNER_AND_CARE_TEAM },
  'POST /members/:id/diet-plans': { allow: CARE_TEAM, body: afterADietPlan },
  'GET /members/:id/plan-checks': { allow: OWNER_AND_CARE_TEAM },
  'POST /members/:id/plan-checks': { allow: CARE_TEAM, body: afterADietPlan },
};
