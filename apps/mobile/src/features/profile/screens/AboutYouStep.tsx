import { birthDateError, Problem } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { LinkButton } from '../../../components/index.ts';
import { useSchemaForm, useSession, useToday } from '../../../hooks/index.ts';
import { useAuth } from '../../auth/hooks/useAuth.ts';
import { AboutYou, AboutYouFields } from '../components/AboutYouFields.tsx';
import { OnboardingStep, type StepProps } from '../components/OnboardingStep.tsx';

export function AboutYouStep({
  answers: { displayName = '', dob = '', sex },
  onDone,
  ...step
}: StepProps): ReactNode {
  const auth = useAuth();
  const today = useToday();
  const { email } = useSession().account;
  const form = useSchemaForm(AboutYou, { displayName, dob, sex }, valid => {
    const error = birthDateError(valid.dob, today);
    if (error) throw Problem.invalid({ dob: error });
    return onDone(valid);
  });

  return (
    <OnboardingStep
      {...step}
      title="About you"
      intro="Your care team needs a few facts to look after you."
      form={form}
      soFar={form.values}
    >
      <AboutYouFields
        name={form.field('displayName')}
        dob={form.field('dob')}
        sex={form.field('sex')}
      />
      <LinkButton text={`Not ${email}? Sign out`} onPress={() => void auth.signOut()} />
    </OnboardingStep>
  );
}
