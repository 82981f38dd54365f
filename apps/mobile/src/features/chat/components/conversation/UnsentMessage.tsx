import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { confirm, Icon, LinkButton, Row, Text } from '../../../../components/index.ts';
import type { MessageOutbox, PendingMessage } from '../../store/messageOutbox.ts';
import { Bubble } from './Bubble.tsx';

interface UnsentMessageProps {
  message: PendingMessage;
  memberId: string;
  outbox: MessageOutbox;
}

export function UnsentMessage({ message, memberId, outbox }: UnsentMessageProps): ReactNode {
  const { clientId, failure } = message;
  const deleteMessage = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      text: 'Stepwell will stop trying to send it.',
      action: 'Delete',
      danger: true,
    });
    if (isConfirmed) outbox.remove(clientId);
  };

  return (
    <Bubble content={message} memberId={memberId} isOutgoing>
      {failure ? (
        <>
          <Text variant="caption" color="danger" align="right" role="alert">
            {`Not sent. ${failure.reason}`}
          </Text>
          <Row gap="md">
            <LinkButton text="Retry" onPress={() => void outbox.retry(clientId)} />
            <LinkButton
              text="Delete"
              label="Delete unsent message"
              onPress={() => void deleteMessage()}
            />
          </Row>
        </>
      ) : (
        <>
          <Text variant="caption" color="muted">
            Sending
          </Text>
          <Icon icon={Clock} color="muted" size={14} />
        </>
      )}
    </Bubble>
  );
}
