import { formatDate, type ProgressReview } from '@stepwell/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Card, Divider, Icon, Row, Text } from '../../../components/index.ts';
import { Byline } from './Byline.tsx';
import { CardTitle } from './CardTitle.tsx';

interface ReviewCardProps {
  review: ProgressReview;
  /** Makes it a preview, with the text cut short. */
  onOpen?: () => void;
}

export function ReviewCard({ review, onOpen }: ReviewCardProps): ReactNode {
  const { authorName, date, text, recommendations } = review;
  return (
    <Card onPress={onOpen}>
      <Byline name={authorName} detail={formatDate(date)} />
      <Text variant="body" numberOfLines={onOpen && 4} selectable={!onOpen}>
        {text}
      </Text>
      {recommendations.length > 0 && (
        <>
          <Divider />
          <CardTitle text="Recommendations" />
        </>
      )}
      {recommendations.map((recommendation, index) => (
        <Row key={index} align="flex-start">
          <Icon icon={CircleCheck} color="success" />
          <Text grow>{recommendation}</Text>
        </Row>
      ))}
      {onOpen && (
        <Text variant="label" weight="semibold" color="accent">
          Read the full review
        </Text>
      )}
    </Card>
  );
}
