import { birthDateError, Problem, ProfileFields, SEX_NAMES } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { ChoiceField, DateField, LinkButton, TextField } from '../../../components/index.ts';
import { useSchemaForm, useSession, useToday } from '../../../hooks/index.ts';
import { useAuth } from '../../auth/hooks/useAuth.ts';
import { OnboardingStep, type StepProps } from '../components/OnboardingStep.tsx';

const AboutYou = ProfileFields.pick({ displayName: true, dob: true, sex: true });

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
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName')}
      />
      <DateField label="Date of birth" max={today} {...form.field('dob')} />
      <ChoiceField label="Sex" options={SEX_NAMES} {...form.field('sex')} />
      <LinkButton text={`Not ${email}? Sign out`} onPress={() => void auth.signOut()} />
    </OnboardingStep>
  );
}
