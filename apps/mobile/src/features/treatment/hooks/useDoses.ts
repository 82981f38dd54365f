import { type Dose, treatmentRoutes } from '@stepwell/domain';
import { type JoinedReads, joinReads, useRead, useSession } from '../../../hooks/index.ts';
import { localDoses } from '../service/localDoses.ts';
import { useLocalRecord } from './useLocalRecord.ts';

function useOwnDoses(): JoinedReads<Dose[]> {
  return useLocalRecord(localDoses);
}

function useServerDoses(id: string): JoinedReads<Dose[]> {
  return joinReads([useRead(treatmentRoutes.doses, { params: { id } })], ({ items }) => items);
}

/** All of a member's doses, oldest first: from the phone for the member, from the server for staff. */
export function useDoses(memberId: string): JoinedReads<Dose[]> {
  // A sign-in keeps its role, so the same hook runs at every draw.
  const useSource = useSession().member ? useOwnDoses : useServerDoses;
  return useSource(memberId);
}
