import { type DateRange, logRoutes, type LogType, type PlainDate } from '@stepwell/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import type { LogSlice } from '../services/sync/dayIndex.ts';
import type { Entry, LogStore } from '../services/sync/logStore.ts';
import { useMemberData, useSession } from './useSession.ts';

export type { Entry };
/** Time-ordered, so a day's logs list in the order that they were made. */
export { v7 as newId } from 'uuid';

/** For saving and deleting. Both are done at once, online or not. */
export function useLogStore(): LogStore {
  return useMemberData().logs;
}

function useLogVersion(type: LogType): number | undefined {
  return useStore(useLogStore().versions, versions => versions[type]);
}

function useLogsAtVersion<T extends LogType>(
  type: T,
  { from, to, last }: LogSlice,
  version: number | undefined,
): Entry<T>[] {
  const logs = useLogStore();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `version` is what says that the list has changed.
  return useMemo(() => logs.list(type, { from, to, last }), [logs, type, from, to, last, version]);
}

/** The member's own logs, oldest first. Ask only for the days that the screen shows. */
export function useLogs<T extends LogType>(type: T, slice: LogSlice = {}): Entry<T>[] {
  return useLogsAtVersion(type, slice, useLogVersion(type));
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

type DatedLogType = 'weight' | 'symptom';

function useOwnLogsSince<T extends LogType>(
  _memberId: string,
  type: T,
  from?: PlainDate,
): Entry<T>[] {
  // Deferred, so that a save is on screen before a long history is read and charted again.
  return useLogsAtVersion(type, { from }, useDeferredValue(useLogVersion(type)));
}

function useServerLogsSince<T extends DatedLogType>(
  memberId: string,
  type: T,
  from: PlainDate = '',
): Entry<T>[] {
  // Filtered here, so that the whole of Member detail shares one request.
  const { data } = useMemberLogs(memberId, type);
  return useMemo(() => (data ?? []).filter(log => log.date >= from), [data, from]);
}

/** Logs since `from`, oldest first: from the phone for the member, from the server for staff. */
export function useLogsSince<T extends DatedLogType>(
  memberId: string,
  type: T,
  from?: PlainDate,
): Entry<T>[] {
  // A sign-in keeps its role, so the same hook runs at every render.
  const useSource = useSession().member ? useOwnLogsSince : useServerLogsSince;
  return useSource(memberId, type, from);
}
