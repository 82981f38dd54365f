import type { Profile } from '@stepwell/domain';
import type { TimelineMark } from '../../../navigation/index.ts';
import { versionName } from '../wording.ts';
import { usePlanVersions } from './usePlanVersions.ts';

export function usePlanMarks({ userId }: Profile): TimelineMark[] {
  const care = usePlanVersions(userId, 'care').data?.items ?? [];
  const diet = usePlanVersions(userId, 'diet').data?.items ?? [];
  // Care plans come last, so that they are drawn on top where the two fall together.
  return [...diet, ...care].map(plan => ({
    kind: 'plan',
    date: plan.date,
    text: versionName(plan),
    badge: `${plan.kind === 'care' ? 'v' : 'd'}${plan.version}`,
  }));
}
