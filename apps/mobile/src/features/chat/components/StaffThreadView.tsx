import { firstName, type Thread } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Avatar } from '../../../components/index.ts';
import { useMemberThread } from '../hooks/useThreads.ts';
import { ConversationHeader } from './conversation/ConversationHeader.tsx';
import { ConversationView } from './conversation/ConversationView.tsx';
import { ThreadLoader } from './conversation/ThreadLoader.tsx';

interface StaffThreadViewProps {
  memberId: string;
  onBack?: () => void;
  actions?: ReactNode;
  formatCaption: (thread: Thread) => string | undefined;
  /** Rendered below the member's name. */
  renderToolbar: (thread: Thread) => ReactNode;
}

/** Loads and shows the member's thread that the viewer's role answers. */
export function StaffThreadView({
  memberId,
  onBack,
  actions,
  formatCaption,
  renderToolbar,
}: StaffThreadViewProps): ReactNode {
  return (
    <ThreadLoader query={useMemberThread(memberId)} onBack={onBack}>
      {thread => (
        <ConversationView
          key={thread.id}
          thread={thread}
          emptyText={`Write to ${firstName(thread.memberName)} below.`}
          header={
            <>
              <ConversationHeader
                avatar={<Avatar name={thread.memberName} />}
                title={thread.memberName}
                caption={formatCaption(thread)}
                onBack={onBack}
                actions={actions}
              />
              {renderToolbar(thread)}
            </>
          }
        />
      )}
    </ThreadLoader>
  );
}
