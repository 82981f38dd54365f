import { formatDate, lastPlanDecision, type PlanVersion, shortDate } from '@stepwell/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { IconDisc, ListRow, RowCard, Text } from '../../../components/index.ts';
import { useToday } from '../../../hooks/index.ts';
import { usePlanChecks } from '../hooks/usePlanChecks.ts';
import { Byline } from './Byline.tsx';
import { PlanContentCards } from './PlanContentCards.tsx';

export function SignedPlan({ plan }: { plan: PlanVersion }): ReactNode {
  const detail = `Version ${plan.version} · ${formatDate(plan.date)}`;
  return (
    <PlanContentCards content={plan} byline={<Byline name={plan.authorName} detail={detail} />} />
  );
}

/** The version in force, with when it was last looked at and when it next will be. */
export function CurrentPlan({ plan }: { plan: PlanVersion }): ReactNode {
  const today = useToday();
  const last = lastPlanDecision([plan, ...(usePlanChecks(plan.userId) ?? [])], plan.kind) ?? plan;
  return (
    <>
      <SignedPlan plan={plan} />
      <RowCard>
        {last !== plan && (
          <ListRow
            start={<IconDisc icon={CircleCheck} color="success" size={36} />}
            title={`Checked ${shortDate(last.date, today)}: no change needed`}
            detail={last.authorName}
          >
            {!!last.reason && <Text variant="secondary">{last.reason}</Text>}
          </ListRow>
        )}
        {!!last.reviewOn && (
          <ListRow
            start={<IconDisc icon={CalendarClock} color="plan" size={36} />}
            title={`Next review: ${last.reviewOn > today ? shortDate(last.reviewOn, today) : 'due now'}`}
            detail="Also at a milestone, plateau or dose change"
          />
        )}
      </RowCard>
    </>
  );
}
