import { type DateRange, logRoutes, type LogType } from '@stepwell/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Entry, LogSlice, LogStore } from '../services/sync/logStore.ts';
import { useMemberData, useSession } from './useSession.ts';

export type { Entry };
/** Time-ordered, so a day's logs list in the order that they were made. */
export { v7 as newId } from 'uuid';

/** For saving and deleting. Both are done at once, online or not. */
export function useLogStore(): LogStore {
  return useMemberData().logs;
}

/** The member's own logs, oldest first. Ask only for the days that the screen shows. */
export function useLogs<T extends LogType>(type: T, { from, to, last }: LogSlice = {}): Entry<T>[] {
  const logs = useLogStore();
  const version = useStore(logs.versions, versions => versions[type]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `version` is what says that the list has changed.
  return useMemo(() => logs.list(type, { from, to, last }), [logs, type, from, to, last, version]);
}

export function useLog<T extends LogType>(type: T, id: string): Entry<T> | undefined {
  const logs = useLogStore();
  return useStore(logs.versions, () => logs.get(type, id));
}

/** For staff: a member's logs from the server, oldest first. */
export function useMemberLogs<T extends LogType>(
  memberId: string,
  type: T,
  range: Partial<DateRange> = {},
): UseQueryResult<Entry<T>[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [logRoutes.ofMember.topic, memberId, type, range],
    async queryFn() {
      const logs: unknown[] = [];
      let cursor: string | undefined;
      do {
        const { items, next } = await api(logRoutes.ofMember, {
          params: { id: memberId, type },
          query: { ...range, cursor },
        });
        logs.push(...items);
        cursor = next ?? undefined;
      } while (cursor);
      return logs as Entry<T>[];
    },
  });
}
