import { ACTIVITY_LEVEL_NAMES, FOOD_PREF_NAMES, ProfileFields } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { ChoiceField, ManyChoicesField } from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/index.ts';
import { OnboardingStep, type StepProps } from '../components/OnboardingStep.tsx';

const EverydayLife = ProfileFields.pick({ activityLevel: true, foodPrefs: true });

export function EverydayLifeStep({
  answers: { activityLevel, foodPrefs = [] },
  onDone,
  ...step
}: StepProps): ReactNode {
  const form = useSchemaForm(EverydayLife, { activityLevel, foodPrefs }, onDone);
  return (
    <OnboardingStep
      {...step}
      title="Your everyday life"
      intro="Your coach fits your diet plan to how you live and eat."
      form={form}
      soFar={form.values}
    >
      <ChoiceField
        label="Activity level"
        hint="Low is mostly sitting. Moderate is a walk on most days. High is hard exercise or physical work."
        options={ACTIVITY_LEVEL_NAMES}
        {...form.field('activityLevel')}
      />
      <ManyChoicesField
        label="Food preferences"
        optional
        options={FOOD_PREF_NAMES}
        {...form.field('foodPrefs')}
      />
    </OnboardingStep>
  );
}
