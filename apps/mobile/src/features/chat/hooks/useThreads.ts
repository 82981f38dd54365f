import { chatRoutes, type Thread } from '@stepwell/domain';
import {
  type JoinedReads,
  type PagedList,
  type Read,
  usePagedList,
  useRead,
} from '../../../hooks/index.ts';

export function useOwnThreads(): Read<typeof chatRoutes.threads> {
  return useRead(chatRoutes.threads, { query: {} });
}

export function useUnreadCount(): number {
  return useOwnThreads().data?.items.reduce((sum, { unread }) => sum + unread, 0) ?? 0;
}

/** For staff: the member's thread that the viewer's role answers. */
export function useMemberThread(memberId: string): JoinedReads<Thread> {
  const { data, error, refetch } = useRead(chatRoutes.threads, { query: { memberId } });
  return { data: data?.items[0], error, refetch };
}

export function useInbox(): PagedList<typeof chatRoutes.threads> {
  return usePagedList(chatRoutes.threads, {});
}

export function useWaitingThreadCount(): number {
  return useInbox().firstPage?.waiting ?? 0;
}
