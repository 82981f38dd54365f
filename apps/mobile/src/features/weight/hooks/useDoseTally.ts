import { doseTally, treatmentRoutes } from '@stepwell/domain';
import { useRead } from '../../../hooks/index.ts';

export function useDoseTally(memberId: string): ReturnType<typeof doseTally> {
  return doseTally(useRead(treatmentRoutes.doses, { params: { id: memberId } }).data?.items ?? []);
}
