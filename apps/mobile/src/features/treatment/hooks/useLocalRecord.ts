import { prescribingRoutes } from '@stepwell/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  type JoinedReads,
  useLogStore,
  useMoment,
  useProfile,
  useRead,
} from '../../../hooks/index.ts';
import { type LocalRecord, momentOfRecord } from '../service/localDoses.ts';

/** Derives from the member's own record, again when it changes and each minute. `derive` must be stable. */
export function useLocalRecord<Data>(derive: (record: LocalRecord) => Data): JoinedReads<Data> {
  const { userId, zones } = useProfile();
  const logs = useLogStore();
  const moment = useMoment();
  const edits = useStore(logs.versions, ({ dose = 0, reminder = 0 }) => dose + reminder);
  const {
    data: read,
    error,
    refetch,
  } = useRead(prescribingRoutes.list, { params: { id: userId } });
  const data = useMemo(
    () =>
      read &&
      derive({ logs, zones, versions: read.items, moment: momentOfRecord(read.items, moment) }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `edits` is what says that the logs have changed.
    [derive, read, logs, zones, moment, edits],
  );
  return { data, error, refetch };
}
