import { PLAN_WRITERS, type PlanKind } from '@stepwell/domain';
import { useSession } from '../../../hooks/index.ts';

/** The plan that this member of staff chiefly looks after. */
export function useOwnPlanKind(): PlanKind {
  return useMayWritePlan('care') ? 'care' : 'diet';
}

export function useMayWritePlan(kind: PlanKind): boolean {
  const { role } = useSession().account;
  // The kind can come from a mistyped address.
  return Object.hasOwn(PLAN_WRITERS, kind) && PLAN_WRITERS[kind].includes(role);
}
