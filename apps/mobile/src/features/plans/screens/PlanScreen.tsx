import { formatDate, PLAN_NAMES, PlanKind } from '@stepwell/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { Card, EmptyState, Loaded, Screen, Section, Segments } from '../../../components/index.ts';
import { useProfile } from '../../../hooks/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { CurrentPlan } from '../components/CurrentPlan.tsx';
import { PlanHistory } from '../components/PlanHistory.tsx';
import { PlanUpdateCard } from '../components/PlanUpdateCard.tsx';
import { ReviewList } from '../components/ReviewList.tsx';
import { usePlanUpdate } from '../hooks/usePlanUpdate.ts';
import { usePlanVersions } from '../hooks/usePlanVersions.ts';
import { useReviews } from '../hooks/useReviews.ts';
import { planNoun } from '../wording.ts';

function BeingPrepared({ kind }: { kind: PlanKind }): ReactNode {
  const { doctorName, coachName } = useProfile();
  const author = (kind === 'diet' ? coachName : null) ?? doctorName ?? 'Your care team';
  return (
    <Card>
      <EmptyState
        icon={ClipboardList}
        color="plan"
        title={`${author} is preparing your ${planNoun(kind)}`}
        text={`Your ${kind === 'care' ? 'daily targets' : 'meal suggestions'} will appear here. Logging your weight and meals helps to fit them to you.`}
      />
    </Card>
  );
}

export function PlanScreen(): ReactNode {
  const navigator = useNavigator();
  const { userId } = useProfile();
  const plans = { care: usePlanVersions(userId, 'care'), diet: usePlanVersions(userId, 'diet') };
  const updates = { care: usePlanUpdate('care'), diet: usePlanUpdate('diet') };
  const reviews = useReviews(userId).data?.items ?? [];

  const onlyDiet = plans.care.data?.items.length === 0 && !!plans.diet.data?.items.length;
  const kind = PlanKind.catch(onlyDiet ? 'diet' : 'care').parse(useParams<'Plan'>()?.kind);
  const current = plans[kind].data?.items.at(-1);
  const update = updates[kind];
  const segment = (of: PlanKind): string =>
    of !== kind && updates[of] ? `${PLAN_NAMES[of]} · new` : PLAN_NAMES[of];

  return (
    <Screen
      title="Your plan"
      caption={
        current
          ? `Version ${current.version} · ${formatDate(current.date, 'd MMMM')}`
          : 'Written for you'
      }
    >
      <Segments
        label="Plans"
        options={{ care: segment('care'), diet: segment('diet') }}
        value={kind}
        onChange={chosen => navigator.setParams({ kind: chosen })}
      />
      <Loaded query={plans[kind]} skeleton={[150, 220, 120]}>
        {({ items }) => (
          <>
            {update && <PlanUpdateCard update={update} />}
            {current ? <CurrentPlan plan={current} /> : <BeingPrepared kind={kind} />}
            {reviews.length > 0 && (
              <Section title="Progress reviews">
                <ReviewList reviews={reviews} />
              </Section>
            )}
            <PlanHistory key={kind} versions={items} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
