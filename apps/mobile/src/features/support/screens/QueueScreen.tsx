import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { EmptyState, SplitView } from '../../../components/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { useIsWide } from '../../../theme/index.ts';
import { QueueList } from '../components/QueueList.tsx';
import { SupportConversation } from '../components/SupportConversation.tsx';

export function QueueScreen(): ReactNode {
  const navigator = useNavigator();
  const isWide = useIsWide();
  const params = useParams<'Queue'>();
  const selectedMemberId = isWide ? params?.memberId : undefined;
  const openChat = (memberId: string): void =>
    isWide ? navigator.setParams({ memberId }) : navigator.navigate('SupportChat', { memberId });

  return (
    <SplitView list={<QueueList selectedMemberId={selectedMemberId} onOpenChat={openChat} />}>
      {selectedMemberId ? (
        <SupportConversation memberId={selectedMemberId} />
      ) : (
        <EmptyState
          icon={MessageCircle}
          title="Choose a chat"
          text="Medical questions go to the member’s doctor."
        />
      )}
    </SplitView>
  );
}
