import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import {
  EmptyState,
  getGroupProps,
  GroupedRow,
  ListScreen,
  Loaded,
  SplitView,
} from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { useIsWide } from '../../../theme/index.ts';
import { StaffConversation } from '../components/StaffConversation.tsx';
import { StaffThreadRow } from '../components/StaffThreadRow.tsx';
import { useInbox } from '../hooks/useThreads.ts';

export function InboxScreen(): ReactNode {
  const navigator = useNavigator();
  const selectedMemberId = useParams<'Inbox'>()?.memberId;
  const { displayName } = useSession().account;
  const isWide = useIsWide();
  const inbox = useInbox();
  const threads = inbox.data?.filter(({ lastMessage }) => lastMessage) ?? [];
  const headings = threads.map(({ waitingSince }) =>
    waitingSince ? `Waiting for a reply · ${inbox.firstPage?.waiting}` : 'Answered',
  );

  const openThread = (memberId: string): void =>
    isWide ? navigator.setParams({ memberId }) : navigator.navigate('StaffChat', { memberId });

  return (
    <SplitView
      list={
        <ListScreen
          title="Inbox"
          caption={displayName}
          items={threads}
          keyOf={({ id }) => id}
          renderItem={(thread, index) => (
            <GroupedRow {...getGroupProps(headings, index)}>
              <StaffThreadRow
                thread={thread}
                isSelected={isWide && thread.memberId === selectedMemberId}
                onPress={() => openThread(thread.memberId)}
              />
            </GroupedRow>
          )}
          onEndReached={inbox.loadNextPage}
          empty={
            <Loaded query={inbox}>
              {() => (
                <EmptyState
                  icon={Inbox}
                  title="No messages yet"
                  text="Members’ messages appear here. To write first, open a member from the Caseload."
                />
              )}
            </Loaded>
          }
        />
      }
    >
      {selectedMemberId ? (
        <StaffConversation memberId={selectedMemberId} />
      ) : (
        <EmptyState
          icon={MessageCircle}
          title="Choose a conversation"
          text="The longest wait is at the top."
        />
      )}
    </SplitView>
  );
}
