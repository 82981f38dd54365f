import { type List, type PlanKind, planRoutes, type PlanVersion } from '@stepwell/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../../hooks/index.ts';

/** Oldest first, for the member or their care team. */
export function usePlanVersions(
  memberId: string,
  kind: PlanKind,
): UseQueryResult<List<PlanVersion>> {
  return useRead(kind === 'diet' ? planRoutes.dietPlans : planRoutes.carePlans, {
    params: { id: memberId },
  });
}
