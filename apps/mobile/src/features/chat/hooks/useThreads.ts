import { chatRoutes } from '@stepwell/domain';
import { type Read, useRead } from '../../../hooks/index.ts';

export function useOwnThreads(): Read<typeof chatRoutes.threads> {
  return useRead(chatRoutes.threads, { query: {} });
}

export function useUnreadCount(): number {
  return useOwnThreads().data?.items.reduce((sum, { unread }) => sum + unread, 0) ?? 0;
}
