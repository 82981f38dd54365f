import {
  lastDays,
  type PlainDate,
  plusDays,
  type Profile,
  type WeighIn,
  weightTrend,
} from '@stepwell/domain';
import { max, min } from 'd3-array';
import { type ReactNode, useMemo, useState } from 'react';
import { Column, Segments, TimelineChart } from '../../../components/index.ts';
import { useToday, useUnits } from '../../../hooks/index.ts';
import { useFeatures } from '../../../navigation/index.ts';
import { useDoseSteps } from '../hooks/useDoseSteps.ts';

const PERIODS = { month: '30 days', quarter: '90 days', all: 'All' };
const PERIOD_DAYS = { month: 30, quarter: 90 };
const SHORTEST_DAYS = 7;
// Entries just before the period still shape the start of its trend.
const LEAD_IN_DAYS = 21;

interface TreatmentTimelineProps {
  member: Profile;
  /** All of them, oldest first. */
  weights: readonly WeighIn[];
}

/** The same picture for the member and their care team, with every feature's marks on it. */
export function TreatmentTimeline({ member, weights }: TreatmentTimelineProps): ReactNode {
  const units = useUnits();
  const viewerToday = useToday();
  const steps = useDoseSteps(member.userId);
  // The list of features never changes, so these hooks always run in the same order.
  const marks = useFeatures().flatMap(feature => feature.useTimelineMarks?.(member) ?? []);

  // A member further east can already be in the viewer's tomorrow.
  const to = max([viewerToday, weights.at(-1)?.date ?? viewerToday]) as PlainDate;
  const began = min([
    member.joinedOn,
    weights[0]?.date ?? to,
    lastDays(SHORTEST_DAYS, to).from,
  ]) as PlainDate;
  const [period, setPeriod] = useState<keyof typeof PERIODS>(
    began < lastDays(PERIOD_DAYS.month, to).from ? 'quarter' : 'month',
  );
  const from =
    period === 'all' ? began : (max([began, lastDays(PERIOD_DAYS[period], to).from]) as PlainDate);

  const lines = useMemo(() => {
    const leadIn = plusDays(from, -LEAD_IN_DAYS);
    const nearby = weights.filter(({ date }) => date >= leadIn);
    return {
      weights: nearby.filter(({ date }) => date >= from),
      trend: weightTrend(nearby).filter(({ date }) => date >= from),
    };
  }, [weights, from]);

  return (
    <Column gap="md">
      <Segments label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      <TimelineChart
        timeline={{
          ...lines,
          range: { from, to },
          units,
          goalKg: member.goalWeightKg,
          steps: steps.filter(({ until }) => !until || until > from),
          marks: marks.filter(({ date }) => date >= from && date <= to),
        }}
      />
    </Column>
  );
}
