import { useEffect } from 'react';
import type { Conversation } from '../store/chatClient.ts';
import { useChatClient, useIsChatConnected } from './useChatClient.ts';

/** Opens a thread, and catches up whenever the socket connects, which includes each foregrounding. */
export function useConversation(threadId: string): Conversation {
  const conversation = useChatClient().getConversation(threadId);
  const isConnected = useIsChatConnected();
  useEffect(() => {
    if (isConnected) void conversation.history.catchUp();
  }, [conversation, isConnected]);
  return conversation;
}
