import { planAcknowledgementId, type PlanKind, type PlanVersion } from '@stepwell/domain';
import { useLogs, useLogStore, useProfile } from '../../../hooks/index.ts';
import { present } from '../../../services/present.ts';
import { usePlanVersions } from './usePlanVersions.ts';

export interface PlanUpdate {
  plan: PlanVersion;
  /** The last version that the member read, so that no change in between goes unshown. */
  since?: PlanVersion;
  acknowledge: () => void;
}

/** The member's current plan of a kind, for as long as they have not acknowledged it. */
export function usePlanUpdate(kind: PlanKind): PlanUpdate | undefined {
  const logs = useLogStore();
  const read = new Set(useLogs('acknowledgement').map(({ id }) => id));
  const versions = usePlanVersions(useProfile().userId, kind).data?.items ?? [];
  const plan = versions.at(-1);
  const lastRead = versions.findLast(version => read.has(planAcknowledgementId(version)));
  if (!plan || plan === lastRead) return undefined;
  return {
    plan,
    since: lastRead ?? versions.at(-2),
    acknowledge: () =>
      logs.save('acknowledgement', planAcknowledgementId(plan), { seenAt: present().now }),
  };
}

export function useUnreadPlanCount(): number {
  return [usePlanUpdate('care'), usePlanUpdate('diet')].filter(Boolean).length;
}
