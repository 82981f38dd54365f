import { Problem, reviewAcknowledgementId } from '@stepwell/domain';
import { type ReactNode, useEffect } from 'react';
import { Loaded, LoadFailure, Screen } from '../../../components/index.ts';
import { useMemberProfile, useSession } from '../../../hooks/index.ts';
import { useParams } from '../../../navigation/index.ts';
import { present } from '../../../services/present.ts';
import { PeriodCard } from '../components/PeriodCard.tsx';
import { ReviewCard } from '../components/ReviewCard.tsx';
import { useReviews } from '../hooks/useReviews.ts';

export function ProgressReviewScreen(): ReactNode {
  const { memberId, reviewId } = useParams<'ProgressReview'>();
  const query = useReviews(memberId);
  const review = query.data?.items.find(({ id }) => id === reviewId);

  // Opening it is what takes it off the member's Today.
  const logs = useSession().member?.logs;
  const receiptId = review && reviewAcknowledgementId(review);
  useEffect(() => {
    if (logs && receiptId && !logs.get('acknowledgement', receiptId))
      logs.save('acknowledgement', receiptId, { seenAt: present().now });
  }, [logs, receiptId]);

  return (
    <Screen title="Progress review" caption={useMemberProfile(memberId).data?.displayName}>
      <Loaded query={query} skeleton={[240, 200]}>
        {() =>
          review ? (
            <>
              <ReviewCard review={review} />
              <PeriodCard figures={review.figures} />
            </>
          ) : (
            <LoadFailure error={Problem.notFound()} onRetry={query.refetch} />
          )
        }
      </Loaded>
    </Screen>
  );
}
