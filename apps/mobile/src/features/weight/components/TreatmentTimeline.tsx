import { lastDays, type PlainDate, plusDays, weightTrend } from '@stepwell/domain';
import { max, min } from 'd3-array';
import { type ReactNode, useMemo, useState } from 'react';
import { Column, Segments, TimelineChart } from '../../../components/index.ts';
import { useLogsSince, useToday, useUnits } from '../../../hooks/index.ts';
import { type OfMember, useFeatures } from '../../../navigation/index.ts';
import { useDoseSteps } from '../hooks/useDoseSteps.ts';

const PERIODS = { month: '30 days', quarter: '90 days', all: 'All' };
const PERIOD_DAYS = { month: 30, quarter: 90 };
const SHORTEST_DAYS = 7;
// Entries just before the period still shape the start of its trend.
const LEAD_IN_DAYS = 21;

/** The same picture for the member and their care team, with every feature's marks on it. */
export function TreatmentTimeline({ member }: OfMember): ReactNode {
  const units = useUnits();
  const viewerToday = useToday();
  const [chosenPeriod, setChosenPeriod] = useState<keyof typeof PERIODS>();
  const readFrom =
    chosenPeriod === 'all' ? undefined : plusDays(viewerToday, -PERIOD_DAYS.quarter - LEAD_IN_DAYS);
  const weights = useLogsSince(member.userId, 'weight', readFrom);
  const steps = useDoseSteps(member.userId);
  // The list of features never changes, so these hooks always run in the same order.
  const marks = useFeatures().flatMap(
    feature => feature.useTimelineMarks?.(member, readFrom) ?? [],
  );

  // A member further east can already be in the viewer's tomorrow.
  const to = max([viewerToday, weights.at(-1)?.date ?? viewerToday]) as PlainDate;
  const began = min([
    member.joinedOn,
    weights[0]?.date ?? to,
    lastDays(SHORTEST_DAYS, to).from,
  ]) as PlainDate;
  const period =
    chosenPeriod ?? (began < lastDays(PERIOD_DAYS.month, to).from ? 'quarter' : 'month');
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
      <Segments label="Period" options={PERIODS} value={period} onChange={setChosenPeriod} />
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
