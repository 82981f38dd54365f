import { PlanKind, reviewAcknowledgementId } from '@stepwell/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { IconDisc, ListRow, RowCard } from '../../../components/index.ts';
import { useLogs, useProfile } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { usePlanUpdate } from '../hooks/usePlanUpdate.ts';
import { useReviews } from '../hooks/useReviews.ts';
import { planNoun } from '../wording.ts';
import { PlanUpdateCard } from './PlanUpdateCard.tsx';

function PlanNotice({ kind }: { kind: PlanKind }): ReactNode {
  const navigator = useNavigator();
  const update = usePlanUpdate(kind);
  if (!update) return null;
  if (update.since) return <PlanUpdateCard update={update} onToday />;
  // A first plan has no changes to show, so it is acknowledged where it can be read whole.
  return (
    <RowCard>
      <ListRow
        start={<IconDisc icon={ClipboardList} color="plan" />}
        title={`Your ${planNoun(kind)} is ready`}
        detail={`From ${update.plan.authorName}`}
        onPress={() => navigator.popTo('Tabs', { screen: 'Plan', params: { kind } })}
      />
    </RowCard>
  );
}

export function PlanNotices(): ReactNode {
  return PlanKind.options.map(kind => <PlanNotice key={kind} kind={kind} />);
}

export function NewReviewRow(): ReactNode {
  const navigator = useNavigator();
  const { userId: memberId } = useProfile();
  const read = new Set(useLogs('acknowledgement').map(({ id }) => id));
  const review = useReviews(memberId).data?.items.findLast(
    item => !read.has(reviewAcknowledgementId(item)),
  );
  if (!review) return null;
  return (
    <ListRow
      start={<IconDisc icon={NotebookPen} color="plan" />}
      title="New progress review"
      detail={`From ${review.authorName}`}
      onPress={() => navigator.navigate('ProgressReview', { memberId, reviewId: review.id })}
    />
  );
}
