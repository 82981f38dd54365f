import type { ReactNode } from 'react';
import { useSchemaForm } from '../../../hooks/index.ts';
import { EverydayLife, EverydayLifeFields } from '../components/EverydayLifeFields.tsx';
import { OnboardingStep, type StepProps } from '../components/OnboardingStep.tsx';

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
      <EverydayLifeFields
        activityLevel={form.field('activityLevel')}
        foodPrefs={form.field('foodPrefs')}
      />
    </OnboardingStep>
  );
}
