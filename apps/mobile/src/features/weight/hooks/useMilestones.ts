import { findMilestones, type Milestone } from '@stepwell/domain';
import { useMemo } from 'react';
import { useLogs, useProfile } from '../../../hooks/index.ts';

export function useMilestones(): Milestone[] {
  const profile = useProfile();
  const weights = useLogs('weight', { from: profile.joinedOn });
  return useMemo(() => findMilestones(profile, weights), [profile, weights]);
}
