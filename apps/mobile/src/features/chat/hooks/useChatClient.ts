import { useStore } from 'zustand';
import { usePorts, useSession } from '../../../hooks/index.ts';
import type { Session } from '../../../services/session.ts';
import { ChatClient } from '../store/chatClient.ts';

const clientsBySession = new WeakMap<Session, ChatClient>();

export function useChatClient(): ChatClient {
  const session = useSession();
  const { openChatTransport } = usePorts();
  const client = clientsBySession.get(session) ?? new ChatClient(session, openChatTransport);
  clientsBySession.set(session, client);
  return client;
}

export function useIsChatConnected(): boolean {
  return useStore(useChatClient().state, ({ isConnected }) => isConnected);
}
