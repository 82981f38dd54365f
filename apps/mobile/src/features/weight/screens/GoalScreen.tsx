import {
  formatDate,
  goalPace,
  PlainDate,
  plusDays,
  STEADY_KG_PER_WEEK,
  typedWeight,
  weightAsTyped,
  weightText,
} from '@stepwell/domain';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  Banner,
  Button,
  Column,
  confirm,
  DateField,
  FailureBanner,
  LinkButton,
  Screen,
  toast,
  useLeaveGuard,
} from '../../../components/index.ts';
import { useMemberData, useProfile, useSchemaForm, useToday } from '../../../hooks/index.ts';
import { GoalWeightField } from '../components/GoalWeightField.tsx';
import { useWeightProgress } from '../hooks/useWeightProgress.ts';

/** A goal above this multiple of the current weight needs confirming. */
const TYPO_RATIO = 1.1;

function PaceNote({
  goalKg,
  goalDate,
  onPickDate,
}: {
  goalKg: number;
  goalDate: string;
  onPickDate: (date: PlainDate) => void;
}): ReactNode {
  const { units } = useProfile();
  const { currentKg } = useWeightProgress();
  const today = useToday();
  if (goalKg >= currentKg)
    return (
      <Banner
        tone="accent"
        icon={Info}
        text="This is at or above your current weight, so the goal is to maintain it."
      />
    );
  const pace =
    PlainDate.safeParse(goalDate).success && goalPace(currentKg, goalKg, today, goalDate);
  if (!pace) return null;
  const rate = `${weightText(pace.kgPerWeek, units)} a week`;
  if (!pace.tooFast) return <Banner tone="accent" icon={Info} text={`That is about ${rate}.`} />;
  return (
    <Column>
      <Banner
        title={`That is faster than ${weightText(STEADY_KG_PER_WEEK, units)} a week.`}
        text={`It needs about ${rate}. Choose a later date, or talk to your doctor.`}
      />
      <LinkButton
        text={`Use ${formatDate(pace.steadyDate)} instead`}
        onPress={() => onPickDate(pace.steadyDate)}
      />
    </Column>
  );
}

export function GoalScreen(): ReactNode {
  const today = useToday();
  const { profile } = useMemberData();
  const { units, heightCm, goalWeightKg, goalDate } = useProfile();
  const { currentKg } = useWeightProgress();
  const weight = typedWeight(units, goalWeightKg);
  const date = PlainDate.refine(
    day => day > today || day === goalDate,
    'Choose a date after today.',
  );
  const form = useSchemaForm(
    z.object({
      goalWeightKg: weight,
      goalDate: z
        .string()
        .transform(day => day || null)
        .pipe(date.nullable()),
    }),
    { goalWeightKg: weightAsTyped(goalWeightKg, units), goalDate: goalDate ?? '' },
    async goal => {
      const isLikelyTypo =
        goal.goalWeightKg !== goalWeightKg && goal.goalWeightKg > currentKg * TYPO_RATIO;
      const text = `This goal is ${weightText(goal.goalWeightKg - currentKg, units)} above your current weight.`;
      if (
        isLikelyTypo &&
        !(await confirm({
          title: 'Is that right?',
          text,
          action: 'Yes, save it',
          cancel: 'Change it',
        }))
      )
        return;
      profile.edit({ ...goal, goalSetOn: today, goalFromKg: currentKg });
      toast('Goal saved.');
      leave();
    },
  );
  const leave: () => void = useLeaveGuard(form.isDirty);
  const goalKg = weight.safeParse(form.values.goalWeightKg).data;
  const dateField = form.field('goalDate');

  return (
    <Screen
      title="Your goal"
      caption={`You weigh ${weightText(currentKg, units)} now`}
      footer={<Button text="Save goal" onPress={form.submit} />}
    >
      <GoalWeightField
        units={units}
        heightCm={heightCm}
        currentKg={currentKg}
        {...form.field('goalWeightKg')}
      />
      <DateField label="Target date" optional min={plusDays(today, 1)} {...dateField} />
      {goalKg !== undefined && (
        <PaceNote goalKg={goalKg} goalDate={dateField.value} onPickDate={dateField.onChange} />
      )}
      {!!dateField.value && (
        <LinkButton text="Remove the date" onPress={() => dateField.onChange('')} />
      )}
      <FailureBanner message={form.error} />
    </Screen>
  );
}
