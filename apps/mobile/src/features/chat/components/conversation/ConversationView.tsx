import type { Thread } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Divider, ScreenFrame } from '../../../../components/index.ts';
import { useConversation } from '../../hooks/useConversation.ts';
import { Composer } from './Composer.tsx';
import { MessageList } from './MessageList.tsx';

interface ConversationViewProps {
  thread: Thread;
  header: ReactNode;
  /** What to do next in a thread without messages. */
  emptyText: string;
}

/** Give it the thread's id as `key`: the draft and the unread marker are per mount. */
export function ConversationView({ thread, header, emptyText }: ConversationViewProps): ReactNode {
  const conversation = useConversation(thread.id);
  return (
    <ScreenFrame
      header={header}
      footer={
        <Composer thread={thread} onSend={content => void conversation.outbox.send(content)} />
      }
    >
      <Divider />
      <MessageList thread={thread} conversation={conversation} emptyText={emptyText} />
    </ScreenFrame>
  );
}
