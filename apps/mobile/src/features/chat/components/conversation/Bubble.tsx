import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row, Text } from '../../../../components/index.ts';
import { radius, space, themedStyles } from '../../../../theme/index.ts';
import type { MessageContent } from '../../store/messageOutbox.ts';
import { ReferenceCard } from './ReferenceCard.tsx';

interface BubbleProps {
  content: MessageContent;
  memberId: string;
  /** Sent from the viewer's side of the thread. */
  isOutgoing: boolean;
  senderLabel?: string;
  /** The time and delivery state. */
  children: ReactNode;
}

export function Bubble({
  content,
  memberId,
  isOutgoing,
  senderLabel,
  children,
}: BubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <Column
      gap="xs"
      align={isOutgoing ? 'flex-end' : 'flex-start'}
      style={[styles.row, isOutgoing ? styles.outgoingRow : styles.incomingRow]}
    >
      {!!senderLabel && (
        <Text variant="caption" weight="medium" color="muted" style={styles.meta}>
          {senderLabel}
        </Text>
      )}
      <View style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}>
        <Text variant="body" color={isOutgoing ? 'onHero' : 'text'} selectable>
          {content.text}
        </Text>
      </View>
      {content.card && <ReferenceCard card={content.card} memberId={memberId} />}
      <Row wrap gap="xs" justify="flex-end" style={styles.meta}>
        {children}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  row: { paddingVertical: space.xs },
  outgoingRow: { paddingLeft: '14%' },
  incomingRow: { paddingRight: '14%' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  outgoing: { borderBottomRightRadius: space.xs, backgroundColor: colors.hero },
  incoming: { borderBottomLeftRadius: space.xs, backgroundColor: colors.input },
  meta: { paddingHorizontal: space.xs },
}));
