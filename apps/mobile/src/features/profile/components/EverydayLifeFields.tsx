import {
  ACTIVITY_LEVEL_NAMES,
  type ActivityLevel,
  FOOD_PREF_NAMES,
  ProfileFields,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { ChoiceField, ManyChoicesField } from '../../../components/index.ts';
import type { Bound } from '../../../hooks/index.ts';

export const EverydayLife = ProfileFields.pick({ activityLevel: true, foodPrefs: true });

interface EverydayLifeFieldsProps {
  activityLevel: Bound<ActivityLevel>;
  foodPrefs: Bound<string[]>;
}

export function EverydayLifeFields({
  activityLevel,
  foodPrefs,
}: EverydayLifeFieldsProps): ReactNode {
  return (
    <>
      <ChoiceField
        label="Activity level"
        hint="Low is mostly sitting. Moderate is a walk on most days. High is hard exercise or physical work."
        options={ACTIVITY_LEVEL_NAMES}
        {...activityLevel}
      />
      <ManyChoicesField
        label="Food preferences"
        optional
        options={FOOD_PREF_NAMES}
        {...foodPrefs}
      />
    </>
  );
}
