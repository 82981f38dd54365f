import {
  goalFloorError,
  type HeightAsTyped,
  heightAsTyped,
  Problem,
  typedHeight,
  typedWeight,
  type Units,
  UNITS_NAMES,
  WEIGHT_UNIT,
  weightAsTyped,
} from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { NumberField, Segments } from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/index.ts';
import { GoalWeightField } from '../../weight/components/GoalWeightField.tsx';
import { HeightField } from '../components/HeightField.tsx';
import { type Answers, OnboardingStep, type StepProps } from '../components/OnboardingStep.tsx';

type Measures = Pick<Answers, 'heightCm' | 'startWeightKg' | 'goalWeightKg'> & { units: Units };

function asTyped({ heightCm, startWeightKg, goalWeightKg, units }: Measures): {
  heightCm: HeightAsTyped;
  startWeightKg: string;
  goalWeightKg: string;
} {
  return {
    heightCm: heightAsTyped(heightCm),
    startWeightKg: startWeightKg ? weightAsTyped(startWeightKg, units) : '',
    goalWeightKg: goalWeightKg ? weightAsTyped(goalWeightKg, units) : '',
  };
}

export function StartingPointStep({ answers, onDone, ...step }: StepProps): ReactNode {
  // The measures as they stood when the units were last chosen, so that switching cannot round them.
  const [kept, setKept] = useState<Measures>({ units: 'metric', ...answers });
  const { units } = kept;
  const fields = {
    heightCm: typedHeight(units, kept.heightCm),
    startWeightKg: typedWeight(units, kept.startWeightKg),
    goalWeightKg: typedWeight(units, kept.goalWeightKg),
  };
  const form = useSchemaForm(z.object(fields), asTyped(kept), valid => {
    const error = goalFloorError(valid.goalWeightKg, valid.heightCm, units);
    if (error) throw Problem.invalid({ goalWeightKg: error });
    return onDone({ ...valid, units });
  });
  const soFar: Measures = {
    units,
    heightCm: fields.heightCm.safeParse(form.values.heightCm).data,
    startWeightKg: fields.startWeightKg.safeParse(form.values.startWeightKg).data,
    goalWeightKg: fields.goalWeightKg.safeParse(form.values.goalWeightKg).data,
  };

  const switchUnits = (chosen: Units): void => {
    setKept({ ...soFar, units: chosen });
    form.reset(asTyped({ ...soFar, units: chosen }));
  };

  return (
    <OnboardingStep
      {...step}
      title="Your starting point"
      intro="Your doctor uses these numbers to write a plan that fits you."
      form={form}
      soFar={soFar}
    >
      <Segments label="Units" options={UNITS_NAMES} value={units} onChange={switchUnits} />
      <HeightField units={units} {...form.field('heightCm')} />
      <NumberField
        label="Current weight"
        unit={WEIGHT_UNIT[units]}
        step={0.5}
        {...form.field('startWeightKg')}
      />
      <GoalWeightField
        units={units}
        heightCm={soFar.heightCm}
        currentKg={soFar.startWeightKg}
        {...form.field('goalWeightKg')}
      />
    </OnboardingStep>
  );
}
