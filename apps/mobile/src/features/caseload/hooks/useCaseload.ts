import {
  type CaseloadCounts,
  type CaseloadEntry,
  caseloadRoutes,
  type ChangedEvent,
  logRoutes,
} from '@stepwell/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebouncedText, useRead, useSession } from '../../../hooks/index.ts';

export function useCaseloadCounts(): CaseloadCounts | undefined {
  return useRead(caseloadRoutes.counts).data;
}

export function useUrgentCount(): number {
  return useCaseloadCounts()?.groups.urgent ?? 0;
}

export function useCaseload(
  search: string,
  kind?: string,
): UseInfiniteQueryResult<CaseloadEntry[]> {
  const { api, socket } = useSession();
  const q = useDebouncedText(search.trim()) || undefined;
  const list = useInfiniteQuery({
    queryKey: [caseloadRoutes.list.topic, { q, kind }],
    queryFn: ({ pageParam: cursor }) => api(caseloadRoutes.list, { query: { q, kind, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    // A member who moves down between two pages comes with both. The later place is the true one.
    select: ({ pages }) => {
      const entries = pages.flatMap(({ items }) => items);
      const latest = new Map(entries.map(entry => [entry.userId, entry]));
      return entries.filter(entry => latest.get(entry.userId) === entry);
    },
  });

  // A log that raises no flag still changes "Last log".
  const { data, refetch } = list;
  useEffect(() => {
    const onChange = ({ topic, memberId }: ChangedEvent): void => {
      if (topic === logRoutes.put.topic && data?.some(({ userId }) => userId === memberId))
        void refetch({ cancelRefetch: false });
    };
    socket.on('changed', onChange);
    return () => void socket.off('changed', onChange);
  }, [socket, data, refetch]);

  return list;
}
