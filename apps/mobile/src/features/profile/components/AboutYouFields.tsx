import { ProfileFields, type Sex, SEX_NAMES } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { ChoiceField, DateField, TextField } from '../../../components/index.ts';
import { type Bound, useToday } from '../../../hooks/index.ts';

export const AboutYou = ProfileFields.pick({ displayName: true, dob: true, sex: true });

interface AboutYouFieldsProps {
  name: Bound<string>;
  dob: Bound<string>;
  sex: Bound<Sex>;
}

export function AboutYouFields({ name, dob, sex }: AboutYouFieldsProps): ReactNode {
  const today = useToday();
  return (
    <>
      <TextField label="Your name" autoComplete="name" autoCapitalize="words" {...name} />
      <DateField label="Date of birth" max={today} {...dob} />
      <ChoiceField label="Sex" options={SEX_NAMES} {...sex} />
    </>
  );
}
