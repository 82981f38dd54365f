import { formatDate, type ProgressReview } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { LatestRows, ListRow, Text } from '../../../components/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { ReviewCard } from './ReviewCard.tsx';

/** The newest review with its recommendations, then a row for each earlier one. */
export function ReviewList({ reviews }: { reviews: ProgressReview[] }): ReactNode {
  const navigator = useNavigator();
  const open = ({ userId, id }: ProgressReview): void =>
    navigator.navigate('ProgressReview', { memberId: userId, reviewId: id });
  const newest = reviews.at(-1);
  return (
    <>
      {newest && <ReviewCard review={newest} onOpen={() => open(newest)} />}
      {reviews.length !== 1 && (
        <LatestRows
          items={reviews.slice(0, -1)}
          noun="reviews"
          renderRow={review => (
            <ListRow
              key={review.id}
              title={formatDate(review.date)}
              detail={review.authorName}
              onPress={() => open(review)}
            >
              <Text variant="secondary" numberOfLines={2}>
                {review.text}
              </Text>
            </ListRow>
          )}
        />
      )}
    </>
  );
}
