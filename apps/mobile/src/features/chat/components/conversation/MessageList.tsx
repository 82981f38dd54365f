import { dayName, type Thread } from '@stepwell/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import {
  EmptyState,
  LinkButton,
  Loaded,
  Row,
  Text,
  toast,
  useContentStyle,
} from '../../../../components/index.ts';
import { useMoment } from '../../../../hooks/index.ts';
import { messageOf } from '../../../../services/http.ts';
import { LIST_WINDOW_SIZE, space, useColors } from '../../../../theme/index.ts';
import { useMarkRead } from '../../hooks/useMarkRead.ts';
import { buildMessageRows, type MessageRow } from '../../service/messageRows.ts';
import type { Conversation } from '../../store/chatClient.ts';
import { StoredMessage } from './StoredMessage.tsx';
import { UnsentMessage } from './UnsentMessage.tsx';

function Separator({ text, color }: { text: string; color: 'muted' | 'accent' }): ReactNode {
  const lineStyle = {
    flex: 1,
    height: 1,
    backgroundColor: useColors()[color === 'muted' ? 'hairline' : color],
  };
  return (
    <Row gap="md" style={{ paddingVertical: space.md }}>
      <View style={lineStyle} />
      <Text variant="overline" color={color}>
        {text}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

interface MessageListProps {
  thread: Thread;
  conversation: Conversation;
  emptyText: string;
}

export function MessageList({
  thread,
  conversation: { history, outbox },
  emptyText,
}: MessageListProps): ReactNode {
  const { memberId } = thread;
  const { today, timeZone } = useMoment();
  const contentStyle = useContentStyle(true);
  const { messages, otherReadSeq, error } = useStore(history.state);
  const { pending } = useStore(outbox.state);
  const firstUnreadSeq = useMarkRead(thread, history);
  const rows = useMemo(
    () =>
      buildMessageRows({ messages: messages ?? [], pending, firstUnreadSeq, timeZone }).reverse(),
    [messages, pending, firstUnreadSeq, timeZone],
  );

  const renderRow = ({ item: row }: { item: MessageRow }): ReactElement => {
    switch (row.type) {
      case 'day':
        return <Separator text={dayName(row.date, today)} color="muted" />;
      case 'unreadMarker':
        return <Separator text="New messages" color="accent" />;
      case 'pending':
        return <UnsentMessage message={row.message} memberId={memberId} outbox={outbox} />;
      case 'stored':
        return (
          <StoredMessage
            message={row.message}
            memberId={memberId}
            isFirstFromSender={row.isFirstFromSender}
            isReadByOtherSide={row.message.seq <= otherReadSeq}
          />
        );
    }
  };
  const showFailure = (failure: unknown): void => toast(messageOf(failure), { tone: 'danger' });

  if (rows.length === 0) {
    const data = thread.lastMessage ? messages : [];
    return (
      <ScrollView contentContainerStyle={[contentStyle, { justifyContent: 'center' }]} tabIndex={0}>
        <Loaded query={{ data, error, refetch: () => history.catchUp() }} skeleton={[56, 56, 56]}>
          {() => <EmptyState icon={MessageCircle} title="No messages yet" text={emptyText} />}
        </Loaded>
      </ScrollView>
    );
  }

  const hasEarlierPage = (messages?.[0]?.seq ?? 1) > 1;
  return (
    <FlatList
      windowSize={LIST_WINDOW_SIZE}
      inverted
      role="log"
      aria-label="Messages"
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={renderRow}
      initialNumToRender={20}
      // On failure the footer's button stays, for a manual retry.
      onEndReached={() => void history.loadEarlierPage().catch(() => undefined)}
      ListFooterComponent={
        hasEarlierPage ? (
          <LinkButton
            text="Show earlier messages"
            onPress={() => void history.loadEarlierPage().catch(showFailure)}
          />
        ) : null
      }
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      tabIndex={0}
    />
  );
}
