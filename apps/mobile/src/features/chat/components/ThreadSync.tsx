import type { Thread } from '@stepwell/domain';
import { type ReactNode, useEffect } from 'react';
import { useChatClient, useIsChatConnected } from '../hooks/useChatClient.ts';
import { useOwnThreads } from '../hooks/useThreads.ts';

function ThreadPrefetch({ thread }: { thread: Thread }): null {
  const { history } = useChatClient().getConversation(thread.id);
  const isConnected = useIsChatConnected();
  const lastSeq = thread.lastMessage?.seq ?? 0;
  useEffect(() => {
    if (isConnected && lastSeq > history.getLastSeq()) void history.catchUp();
  }, [history, isConnected, lastSeq]);
  return null;
}

/** Keeps a member's threads cached for offline reading, and sends what a previous launch left unsent. */
export function ThreadSync(): ReactNode {
  return useOwnThreads().data?.items.map(thread => (
    <ThreadPrefetch key={thread.id} thread={thread} />
  ));
}
