import {
  changedFields,
  type HeightAsTyped,
  heightAsTyped,
  type ProfileFields,
  typedHeight,
  typedWeight,
  type Units,
  weightAsTyped,
} from '@stepwell/domain';
import { useState } from 'react';
import type { z } from 'zod';
import { type SchemaForm, useMemberData, useProfile, useSchemaForm } from '../../../hooks/index.ts';
import { AboutYou } from '../components/AboutYouFields.tsx';
import { EverydayLife } from '../components/EverydayLifeFields.tsx';

const Plain = AboutYou.extend(EverydayLife.shape);
type Typed = z.input<typeof Plain> & { heightCm: HeightAsTyped; startWeightKg: string };

export function useProfileForm(onSaved: () => void): SchemaForm<Typed> & { units: Units } {
  const { profile, logs } = useMemberData();
  // Held as it was opened, so that an edit on another device is neither undone nor misread.
  const [shown] = useState(useProfile());
  const { displayName, dob, sex, activityLevel, foodPrefs, units } = shown;

  const save = (valid: Partial<ProfileFields>): void => {
    const edit = changedFields(shown, valid);
    profile.edit(edit);
    // Onboarding logged the same mistake as the first weight, where it could earn a milestone.
    const first = logs.get('weight', shown.joinedOn);
    if (edit.startWeightKg && first?.weightKg === shown.startWeightKg)
      logs.save('weight', first.id, { ...first, weightKg: edit.startWeightKg });
    onSaved();
  };

  const schema = Plain.extend({
    heightCm: typedHeight(units, shown.heightCm),
    startWeightKg: typedWeight(units, shown.startWeightKg),
  });
  const typed = {
    ...{ displayName, dob, sex, activityLevel, foodPrefs },
    heightCm: heightAsTyped(shown.heightCm),
    startWeightKg: weightAsTyped(shown.startWeightKg, units),
  };
  return { ...useSchemaForm(schema, typed, save), units };
}
