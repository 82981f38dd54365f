import { Problem } from '../api/index.ts';
import type { Role } from '../auth/index.ts';
import { doseText, type Prescription, prescriptionAt } from '../prescribing/index.ts';
import type { Profile } from '../profile/index.ts';
import { type Moment, type PlainDate, plusDays } from '../time/index.ts';
import { findMilestones, type WeighIn } from '../weight/index.ts';
import { planChanges } from './changes.ts';
import { PLAN_WRITERS, type PlanContent, type PlanKind } from './content.ts';
import { lowTargetsWarning } from './targets.ts';
import type { PlanDecision, PlanRelease, PlanVersion } from './versions.ts';

const USUAL_REVIEW_DAYS = 84;
const LONGEST_REVIEW_DAYS = 366;

/** A member's record, as far as plans follow it. Lists run oldest first. */
export interface ProgressFacts {
  profile: Profile;
  weights: readonly WeighIn[];
  prescriptions: readonly Prescription[];
  moment: Moment;
}

export function doseInForce({ prescriptions, moment }: ProgressFacts): PlanDecision['dose'] {
  const prescription = prescriptionAt(prescriptions, moment.now);
  return prescription?.status === 'active' ? doseText(prescription) : null;
}

/** Where the member stands, as a decision records it. */
export function planStanding(
  facts: ProgressFacts,
): Pick<PlanDecision, 'weightKg' | 'dose' | 'milestoneIds'> {
  const { profile, weights } = facts;
  return {
    weightKg: weights.at(-1)?.weightKg ?? profile.startWeightKg,
    dose: doseInForce(facts),
    milestoneIds: findMilestones(profile, weights).map(({ id }) => id),
  };
}

/** The chosen date, or the usual one. */
export function planReviewDate(today: PlainDate, chosen?: PlainDate | null): PlainDate {
  if (!chosen) return plusDays(today, USUAL_REVIEW_DAYS);
  if (chosen > today && chosen <= plusDays(today, LONGEST_REVIEW_DAYS)) return chosen;
  throw Problem.invalid({ reviewOn: 'Choose a date after today and within a year.' });
}

export function assertPlanWriter(role: Role, kind: PlanKind): void {
  if (!PLAN_WRITERS[kind].includes(role)) {
    throw new Problem(403, 'forbidden', 'Your role cannot write this plan.');
  }
}

export function assertPlanSeen(current: PlanVersion | undefined, basedOn: number): void {
  if (basedOn === (current?.version ?? 0)) return;
  throw Problem.conflict(
    'stale_version',
    current
      ? `${current.authorName} has published version ${current.version} meanwhile. Read it first.`
      : 'This plan has no version yet.',
  );
}

/** Throws the reason why this content cannot follow the current version. */
export function assertPublishable(
  current: PlanVersion | undefined,
  content: PlanContent,
  { basedOn, reason, lowTargetsConfirmed }: Omit<PlanRelease, 'reviewOn'>,
): void {
  const unchanged = current && planChanges(current, content).count === 0;
  if (unchanged && basedOn === current.version - 1) {
    throw Problem.conflict(
      'already_published',
      `This is already published, as version ${current.version}.`,
    );
  }
  assertPlanSeen(current, basedOn);
  if (unchanged) {
    throw Problem.conflict('no_change', `Nothing differs from version ${current.version}.`);
  }
  if (current && !reason) throw Problem.invalid({ reason: 'Say why the plan is changing.' });
  const warning = content.kind === 'care' && lowTargetsWarning(content);
  if (warning && !lowTargetsConfirmed) {
    throw new Problem(409, 'low_targets', `${warning} Confirm that this is meant.`, {
      lowTargetsConfirmed: 'Confirm the low targets, or change them.',
    });
  }
}
