import { type PlainDate, planRoutes, type PlanTargets, targetsOn } from '@stepwell/domain';
import { useCallback } from 'react';
import { useRead } from '../../../hooks/index.ts';

/** For judging several days, each by its own targets. */
function useTargetsByDate(memberId: string): (date: PlainDate) => PlanTargets | undefined {
  const versions = useRead(planRoutes.carePlans, { params: { id: memberId } }).data?.items;
  return useCallback(date => targetsOn(versions ?? [], date), [versions]);
}

/** The targets in force on a day, or undefined before the first plan. */
export function useTargets(memberId: string, date: PlainDate): PlanTargets | undefined {
  return useTargetsByDate(memberId)(date);
}
