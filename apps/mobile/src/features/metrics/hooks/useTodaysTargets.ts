import type { PlanTargets } from '@stepwell/domain';
import { useProfile, useToday } from '../../../hooks/index.ts';
import { useTargets } from '../../plans/hooks/useTargets.ts';

/** Undefined until the member has a plan. */
export function useTodaysTargets(): PlanTargets | undefined {
  return useTargets(useProfile().userId, useToday());
}
