import { type Dose, type PlainDate, treatmentRoutes } from '@stepwell/domain';
import { useCallback } from 'react';
import { type JoinedReads, joinReads, useRead, useSession } from '../../../hooks/index.ts';
import { localDoses, type LocalRecord } from '../service/localDoses.ts';
import { useLocalRecord } from './useLocalRecord.ts';

function useOwnDoses(_memberId: string, from?: PlainDate): JoinedReads<Dose[]> {
  return useLocalRecord(useCallback((record: LocalRecord) => localDoses(record, from), [from]));
}

function useServerDoses(id: string, from: PlainDate = ''): JoinedReads<Dose[]> {
  return joinReads([useRead(treatmentRoutes.doses, { params: { id } })], ({ items }) =>
    items.filter(({ dueDate }) => dueDate >= from),
  );
}

/** The doses due since `from`, oldest first: from the phone for the member, from the server for staff. */
export function useDoses(memberId: string, from?: PlainDate): JoinedReads<Dose[]> {
  // A sign-in keeps its role, so the same hook runs at every render.
  const useSource = useSession().member ? useOwnDoses : useServerDoses;
  return useSource(memberId, from);
}
