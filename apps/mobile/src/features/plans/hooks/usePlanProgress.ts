import {
  momentIn,
  noEarlierThan,
  type PlanKind,
  type PlanPrompt,
  planPrompts,
  prescribingRoutes,
  type Profile,
  type ProgressFacts,
} from '@stepwell/domain';
import { useMemberLogs, useMoment, useRead } from '../../../hooks/index.ts';
import { usePlanChecks } from './usePlanChecks.ts';
import { usePlanVersions } from './usePlanVersions.ts';

export function useProgressFacts(profile: Profile): ProgressFacts | undefined {
  const { now } = useMoment();
  const { userId: id, timeZone } = profile;
  const weights = useMemberLogs(id, 'weight').data;
  const prescriptions = useRead(prescribingRoutes.list, { params: { id } }).data?.items;
  if (!weights || !prescriptions) return undefined;
  const moment = momentIn(noEarlierThan(prescriptions, now), timeZone);
  return { profile, weights, prescriptions, moment };
}

/** Why a plan needs another look, by the same rules that flag it on the Caseload. */
export function usePlanPrompts(member: Profile, kind: PlanKind): PlanPrompt[] {
  const facts = useProgressFacts(member);
  const care = usePlanVersions(member.userId, 'care').data?.items;
  const diet = usePlanVersions(member.userId, 'diet').data?.items;
  const checks = usePlanChecks(member.userId);
  if (!facts || !care || !diet || !checks) return [];
  return planPrompts(kind, facts, [...care, ...diet, ...checks]);
}
