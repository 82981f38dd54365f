import { findMilestones, type Milestone } from '@stepwell/domain';
import { useMemo } from 'react';
import { useLogsSince, useProfile } from '../../../hooks/index.ts';

export function useMilestones(): Milestone[] {
  const profile = useProfile();
  const weights = useLogsSince(profile.userId, 'weight', profile.joinedOn);
  return useMemo(() => findMilestones(profile, weights), [profile, weights]);
}
