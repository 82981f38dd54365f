import { PLAN_NAMES, type PlanKind, REVIEW_DRAFT_KEY } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { Button, ChoiceField, Loaded } from '../../../../components/index.ts';
import { type OfMember, useNavigator } from '../../../../navigation/index.ts';
import { useHasDraft } from '../../../drafts/hooks/useHasDraft.ts';
import { useOwnPlanKind } from '../../hooks/usePlanRole.ts';
import { usePlanVersions } from '../../hooks/usePlanVersions.ts';
import { useReviews } from '../../hooks/useReviews.ts';
import { CurrentPlan } from '../CurrentPlan.tsx';
import { PlanHistory } from '../PlanHistory.tsx';
import { ReviewList } from '../ReviewList.tsx';
import { PlanStatusCard } from './PlanStatusCard.tsx';

const PARTS = { ...PLAN_NAMES, reviews: 'Reviews' };

function PlanPart({ member, kind }: OfMember & { kind: PlanKind }): ReactNode {
  return (
    <Loaded query={usePlanVersions(member.userId, kind)} skeleton={[110, 150, 200]}>
      {({ items }) => {
        const current = items.at(-1);
        return (
          <>
            <PlanStatusCard member={member} kind={kind} current={current} />
            {current && <CurrentPlan plan={current} />}
            <PlanHistory versions={items} />
          </>
        );
      }}
    </Loaded>
  );
}

function ReviewsPart({ member: { userId: memberId } }: OfMember): ReactNode {
  const navigator = useNavigator();
  return (
    <>
      <Button
        text={
          useHasDraft(memberId, REVIEW_DRAFT_KEY) ? 'Continue draft' : 'Write a progress review'
        }
        look="tinted"
        small
        onPress={() => navigator.navigate('ReviewEditor', { memberId })}
      />
      <Loaded query={useReviews(memberId)} skeleton={[220, 72]}>
        {({ items }) => <ReviewList reviews={items} />}
      </Loaded>
    </>
  );
}

export function RecordPlanTab({ member }: OfMember): ReactNode {
  const [part, setPart] = useState<keyof typeof PARTS>(useOwnPlanKind());
  return (
    <>
      <ChoiceField label="Show" hideLabel options={PARTS} value={part} onChange={setPart} />
      {part === 'reviews' ? (
        <ReviewsPart member={member} />
      ) : (
        <PlanPart key={part} member={member} kind={part} />
      )}
    </>
  );
}
