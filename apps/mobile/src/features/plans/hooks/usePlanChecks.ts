import { type PlanDecision, planRoutes } from '@stepwell/domain';
import { useRead, useWrite, type Write } from '../../../hooks/index.ts';

/** Each "no change needed", oldest first, or undefined until they have loaded. */
export function usePlanChecks(memberId: string): PlanDecision[] | undefined {
  return useRead(planRoutes.checks, { params: { id: memberId } }).data?.items;
}

export function useRecordNoChange(): Write<typeof planRoutes.check> {
  return useWrite(planRoutes.check);
}
