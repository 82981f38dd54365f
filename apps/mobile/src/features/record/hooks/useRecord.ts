import { type Dose, profileRoutes, treatmentRoutes } from '@stepwell/domain';
import { type Read, useRead } from '../../../hooks/index.ts';

export function useMemberProfile(id: string): Read<typeof profileRoutes.ofMember> {
  return useRead(profileRoutes.ofMember, { params: { id } });
}

export function useRecordedDoses(id: string): Dose[] | undefined {
  return useRead(treatmentRoutes.doses, { params: { id } }).data?.items;
}
