import { type ChatMessage, ROLE_NAMES, threadSideOf, wallClock } from '@stepwell/domain';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { Icon, Text } from '../../../../components/index.ts';
import { useMoment, useSession } from '../../../../hooks/index.ts';
import { space } from '../../../../theme/index.ts';
import { Bubble } from './Bubble.tsx';

interface StoredMessageProps {
  message: ChatMessage;
  memberId: string;
  isFirstFromSender: boolean;
  isReadByOtherSide: boolean;
}

export function StoredMessage({
  message,
  memberId,
  isFirstFromSender,
  isReadByOtherSide,
}: StoredMessageProps): ReactNode {
  const { userId, role } = useSession().account;
  const { time } = wallClock(message.createdAt, useMoment().timeZone);
  if (message.kind === 'event') {
    return (
      <Text variant="secondary" color="muted" align="center" style={{ padding: space.md }}>
        {`${message.text} · ${time}`}
      </Text>
    );
  }

  const isOutgoing = threadSideOf(message.senderRole) === threadSideOf(role);
  const showsSender = isFirstFromSender && message.senderId !== userId;
  const color = isOutgoing && isReadByOtherSide ? 'accent' : 'muted';
  return (
    <Bubble
      content={message}
      memberId={memberId}
      isOutgoing={isOutgoing}
      senderLabel={
        showsSender ? `${message.senderName} · ${ROLE_NAMES[message.senderRole]}` : undefined
      }
    >
      <Text variant="caption" color={color}>
        {isOutgoing ? `${time} · ${isReadByOtherSide ? 'Read' : 'Sent'}` : time}
      </Text>
      {isOutgoing && <Icon icon={isReadByOtherSide ? CheckCheck : Check} color={color} size={14} />}
    </Bubble>
  );
}
