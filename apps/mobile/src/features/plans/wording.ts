import {
  type PlainDate,
  PLAN_NAMES,
  type PlanDecision,
  type PlanKind,
  plusDays,
  shortDate,
} from '@stepwell/domain';

/** "care plan", for the middle of a sentence. */
export function planNoun(kind: PlanKind): string {
  return PLAN_NAMES[kind].toLowerCase();
}

/** "Care plan, version 3" */
export function versionName({ kind, version }: Pick<PlanDecision, 'kind' | 'version'>): string {
  return `${PLAN_NAMES[kind]}, version ${version}`;
}

/** "4 Feb – 23 Mar", or "Since 24 Mar" for the current version. */
export function daysInForce(
  { date }: PlanDecision,
  next: PlanDecision | undefined,
  today: PlainDate,
): string {
  const first = shortDate(date, today);
  if (!next) return `Since ${first}`;
  const lastDay = plusDays(next.date, -1);
  return lastDay > date ? `${first} – ${shortDate(lastDay, today)}` : first;
}
