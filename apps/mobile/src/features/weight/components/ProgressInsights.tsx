import {
  bmiBand,
  bmiOf,
  bmiText,
  type DoseStep,
  doseTally,
  doseText,
  type PlainDate,
  progressText,
  shortDate,
  weeklyRate,
  weightChangeKg,
  weightChangeText,
  weightProgress,
  weightText,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { ListRow, RowCard, Section, Text } from '../../../components/index.ts';
import { useLogsSince, useToday, useUnits } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useDoses } from '../../treatment/hooks/useDoses.ts';
import { useDoseSteps } from '../hooks/useDoseSteps.ts';

function Fact({
  title,
  detail,
  value,
}: {
  title: string;
  detail: string;
  value: string | undefined;
}): ReactNode {
  const end = value ? (
    <Text weight="semibold">{value}</Text>
  ) : (
    <Text variant="secondary" color="muted">
      Too few entries
    </Text>
  );
  return <ListRow title={title} detail={detail} end={end} />;
}

function datesOf({ from, until }: DoseStep, today: PlainDate): string {
  return until
    ? `${shortDate(from, today)} – ${shortDate(until, today)}`
    : `Since ${shortDate(from, today)}`;
}

/** Facts only: nothing here forecasts or advises. */
export function ProgressInsights({ member }: OfMember): ReactNode {
  const weights = useLogsSince(member.userId, 'weight');
  const units = useUnits();
  const today = useToday();
  const steps = useDoseSteps(member.userId).filter(({ from, until }) => from !== until);
  const doses = doseTally(useDoses(member.userId).data ?? []);
  const progress = weightProgress(member, weights.at(-1)?.weightKg);
  const change = (kg: number | undefined): string | undefined =>
    kg === undefined ? undefined : weightChangeText(kg, units);

  return (
    <Section title="Insights">
      <RowCard>
        <Fact
          title="Total change"
          detail={`From ${weightText(member.startWeightKg, units)}`}
          value={progressText(progress, units)}
        />
        <Fact
          title="Weekly rate"
          detail="Over the last four weeks"
          value={change(weeklyRate(weights, today)?.kgPerWeek)}
        />
        <Fact
          title="BMI"
          detail={`Band: ${bmiBand(bmiOf(progress.currentKg, member.heightCm)).toLowerCase()}`}
          value={bmiText(progress.currentKg, member.heightCm)}
        />
        {doses.outOf > 0 && (
          <Fact
            title="Doses taken"
            detail="Out of those due"
            value={`${doses.taken} of ${doses.outOf}`}
          />
        )}
        {steps.map(step => (
          <Fact
            key={step.from}
            title={`On ${doseText(step)}`}
            detail={`${datesOf(step, today)} · by the trend`}
            value={change(weightChangeKg(weights, step.from, step.until ?? today))}
          />
        ))}
      </RowCard>
    </Section>
  );
}
