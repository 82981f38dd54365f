import { ProfileFields } from '@stepwell/domain';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { Banner, YesNoField } from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/index.ts';
import { OnboardingStep, type StepProps } from '../components/OnboardingStep.tsx';

const Treatment = ProfileFields.pick({ onGlp1: true });

export function TreatmentStep({ answers: { onGlp1 }, onDone, ...step }: StepProps): ReactNode {
  const form = useSchemaForm(Treatment, { onGlp1 }, onDone);
  return (
    <OnboardingStep
      {...step}
      title="Your treatment"
      intro="GLP-1 medicines include semaglutide, tirzepatide and liraglutide."
      form={form}
      soFar={form.values}
    >
      <YesNoField label="Do you have a GLP-1 prescription now?" {...form.field('onGlp1')} />
      {form.values.onGlp1 && (
        <Banner
          tone="accent"
          icon={Stethoscope}
          text="Your doctor will confirm it with you. It shows in Stepwell once they have recorded it."
        />
      )}
    </OnboardingStep>
  );
}
