import type { Thread } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge, Row, Text } from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { previewText } from '../words.ts';

/** The last message in one line, with the number that are unread. */
export function ThreadPreview({ thread, empty }: { thread: Thread; empty: string }): ReactNode {
  const { userId } = useSession().account;
  const { unread } = thread;
  return (
    <Row>
      <Text variant="secondary" color={unread > 0 ? 'text' : 'muted'} numberOfLines={1} grow>
        {previewText(thread, userId) ?? empty}
      </Text>
      {unread > 0 && (
        <View role="img" aria-label={`${unread} unread`}>
          <CountBadge count={unread} />
        </View>
      )}
    </Row>
  );
}
