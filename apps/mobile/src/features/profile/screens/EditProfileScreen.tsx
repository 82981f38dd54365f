import { WEIGHT_UNIT } from '@stepwell/domain';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  FailureBanner,
  NumberField,
  Screen,
  toast,
  useLeaveGuard,
} from '../../../components/index.ts';
import { AboutYouFields } from '../components/AboutYouFields.tsx';
import { EverydayLifeFields } from '../components/EverydayLifeFields.tsx';
import { HeightField } from '../components/HeightField.tsx';
import { useProfileForm } from '../hooks/useProfileForm.ts';

export function EditProfileScreen(): ReactNode {
  const form = useProfileForm(() => {
    toast('Profile saved.');
    leave();
  });
  const leave: () => void = useLeaveGuard(form.isDirty);

  return (
    <Screen
      title="Your profile"
      footer={
        <>
          <FailureBanner message={form.hasFieldErrors ? 'Check the marked fields.' : form.error} />
          <Button text="Save profile" onPress={form.submit} />
        </>
      }
    >
      <Column gap="lg">
        <AboutYouFields
          name={form.field('displayName')}
          dob={form.field('dob')}
          sex={form.field('sex')}
        />
        <HeightField units={form.units} {...form.field('heightCm')} />
        <NumberField
          label="Start weight"
          hint="Progress and milestones count from this. Change it only to correct a mistake."
          unit={WEIGHT_UNIT[form.units]}
          step={0.5}
          {...form.field('startWeightKg')}
        />
        <EverydayLifeFields
          activityLevel={form.field('activityLevel')}
          foodPrefs={form.field('foodPrefs')}
        />
      </Column>
    </Screen>
  );
}
