import { useIsFocused } from '@react-navigation/native';
import { type Thread, threadSideOf } from '@stepwell/domain';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '../../../hooks/index.ts';
import type { MessageHistory } from '../store/messageHistory.ts';
import { useIsChatConnected } from './useChatClient.ts';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/**
 * Marks incoming messages as read while the thread is on screen. Returns the `seq` of the first
 * message that was unread when the screen opened.
 */
export function useMarkRead(thread: Thread, history: MessageHistory): number | undefined {
  const viewerSide = threadSideOf(useSession().account.role);
  const isConnected = useIsChatConnected();
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const canMarkRead = isConnected && isFocused && appState !== 'background';

  const { messages = [], readSeq } = useStore(history.state);
  const unread = messages.filter(
    ({ seq, senderRole }) => seq > readSeq && threadSideOf(senderRole) !== viewerSide,
  );
  const lastUnreadSeq = unread.at(-1)?.seq;
  useEffect(() => {
    // After a failure the messages stay unread, and the next connect tries again.
    if (canMarkRead && lastUnreadSeq) history.markRead().catch(() => undefined);
  }, [history, canMarkRead, lastUnreadSeq]);

  const [hadUnreadOnOpen] = useState(thread.unread > 0);
  const [firstUnreadSeq, setFirstUnreadSeq] = useState<number>();
  if (hadUnreadOnOpen && !firstUnreadSeq && unread[0]) setFirstUnreadSeq(unread[0].seq);
  return firstUnreadSeq;
}
