import type { QueueView } from '@stepwell/domain';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useState } from 'react';
import { EmptyState, GroupedRow, ListScreen, Loaded, Segments } from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { StaffThreadRow } from '../../chat/components/StaffThreadRow.tsx';
import { useCallBacks } from '../hooks/useCallBacks.ts';
import { useQueue } from '../hooks/useQueue.ts';
import { CallBackList } from './CallBackList.tsx';

const EMPTY_TEXTS: Record<QueueView, { title: string; text: string }> = {
  waiting: { title: 'No chats are waiting', text: 'New messages to support appear here at once.' },
  mine: { title: 'You have no open chats', text: 'Claim one under Waiting.' },
  resolved: {
    title: 'Nothing resolved yet',
    text: 'A resolved chat stays here until the member writes again.',
  },
};

interface QueueListProps {
  selectedMemberId?: string;
  onOpenChat: (memberId: string) => void;
}

export function QueueList({ selectedMemberId, onOpenChat }: QueueListProps): ReactNode {
  const { userId, displayName } = useSession().account;
  const [view, setView] = useState<QueueView>('waiting');
  const queue = useQueue(view);
  const chatCounts = useQueue('waiting').firstPage?.counts;
  const threads = queue.data ?? [];
  const openCallBacks = useCallBacks().data ?? [];
  const callBacks = {
    waiting: openCallBacks,
    mine: openCallBacks.filter(({ agentId }) => agentId === userId),
    resolved: [],
  };
  const formatTab = (name: string, key: 'waiting' | 'mine'): string =>
    [name, (chatCounts?.[key] ?? 0) + callBacks[key].length].filter(Boolean).join(' · ');
  const heading = view === 'resolved' ? 'Chats · latest first' : 'Chats · longest wait first';

  return (
    <ListScreen
      title="Queue"
      caption={`${displayName} · Support`}
      header={
        <Segments
          label="Queue"
          options={{
            waiting: formatTab('Waiting', 'waiting'),
            mine: formatTab('Mine', 'mine'),
            resolved: 'Resolved',
          }}
          value={view}
          onChange={setView}
        />
      }
      items={threads}
      keyOf={({ id }) => id}
      renderItem={(thread, index) => (
        <GroupedRow
          heading={index === 0 ? heading : undefined}
          isLast={index === threads.length - 1}
        >
          <StaffThreadRow
            thread={thread}
            isSelected={thread.memberId === selectedMemberId}
            onPress={() => onOpenChat(thread.memberId)}
          />
        </GroupedRow>
      )}
      onEndReached={queue.loadNextPage}
      empty={
        <Loaded query={queue}>{() => <EmptyState icon={Inbox} {...EMPTY_TEXTS[view]} />}</Loaded>
      }
    >
      <CallBackList callBacks={callBacks[view]} onOpenChat={onOpenChat} />
    </ListScreen>
  );
}
