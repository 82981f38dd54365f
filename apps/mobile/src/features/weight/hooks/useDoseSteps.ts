import { type DoseStep, doseSteps, noEarlierThan, prescribingRoutes } from '@stepwell/domain';
import { useMemo } from 'react';
import { useMoment, useRead } from '../../../hooks/index.ts';

export function useDoseSteps(memberId: string): DoseStep[] {
  const versions = useRead(prescribingRoutes.list, { params: { id: memberId } }).data?.items;
  const { now } = useMoment();
  return useMemo(
    () => (versions ? doseSteps(versions, noEarlierThan(versions, now)) : []),
    [versions, now],
  );
}
