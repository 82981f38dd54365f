import { type Dose, treatmentRoutes } from '@stepwell/domain';
import { useRead, useSession } from '../../../hooks/index.ts';
import { localDoses } from '../service/localDoses.ts';
import { type Derived, useLocalRecord } from './useLocalRecord.ts';

function useOwnDoses(): Derived<Dose[]> {
  return useLocalRecord(localDoses);
}

function useServerDoses(id: string): Derived<Dose[]> {
  const { data, error, refetch } = useRead(treatmentRoutes.doses, { params: { id } });
  return { data: data?.items, error, refetch };
}

/** All of a member's doses, oldest first: from the phone for the member, from the server for staff. */
export function useDoses(memberId: string): Derived<Dose[]> {
  // A sign-in keeps its role, so the same hook runs at every draw.
  const useSource = useSession().member ? useOwnDoses : useServerDoses;
  return useSource(memberId);
}
