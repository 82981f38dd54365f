import { planRoutes } from '@stepwell/domain';

export const A_CARE_PLAN = {
  text: 'Eat three regular meals. Walk after dinner.',
  kcalTarget: 1900,
  proteinTarget: 100,
  carbsTarget: 220,
  fatTarget: 65,
  waterTargetMl: 2000,
  stepTarget: 7000,
};

export const A_DIET_PLAN = {
  meals: [
    { slot: 'breakfast', suggestion: 'Porridge with berries' },
    { slot: 'dinner', suggestion: 'Baked cod with greens' },
  ],
};

async function publishNext(author, member, list, publish, fields) {
  const params = { id: member.id };
  const { items } = await author.api(list, { params });
  return author.api(publish, {
    params,
    body: { reason: 'To match your progress.', basedOn: items.length, ...fields },
  });
}

/** Publishes the next version: `A_CARE_PLAN` with these fields changed. */
export function publishCarePlan(doctor, member, fields = {}) {
  const { carePlans, publishCarePlan: publish } = planRoutes;
  return publishNext(doctor, member, carePlans, publish, { ...A_CARE_PLAN, ...fields });
}

export function publishDietPlan(author, member, fields = {}) {
  const { dietPlans, publishDietPlan: publish } = planRoutes;
  return publishNext(author, member, dietPlans, publish, { ...A_DIET_PLAN, ...fields });
}
