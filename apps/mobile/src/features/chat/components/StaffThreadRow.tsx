import type { Thread } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { PersonRow, Row, Text } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { space } from '../../../theme/index.ts';
import { recencyText } from '../words.ts';
import { ThreadPreview } from './ThreadPreview.tsx';
import { WaitTag } from './WaitTag.tsx';

interface StaffThreadRowProps {
  thread: Thread;
  isSelected: boolean;
  onPress: () => void;
}

export function StaffThreadRow({ thread, isSelected, onPress }: StaffThreadRowProps): ReactNode {
  const moment = useMoment();
  const { memberName, waitingSince, lastMessageAt } = thread;
  return (
    <PersonRow name={memberName} isSelected={isSelected} onPress={onPress}>
      <Row wrap justify="space-between" style={{ rowGap: space.xxs }}>
        <Text weight="semibold">{memberName}</Text>
        {!!waitingSince && <WaitTag waitingSince={waitingSince} />}
        {!waitingSince && !!lastMessageAt && (
          <Text variant="caption" color="muted">
            {recencyText(lastMessageAt, moment)}
          </Text>
        )}
      </Row>
      <ThreadPreview thread={thread} empty="No messages yet" />
    </PersonRow>
  );
}
