import { min } from 'd3-array';
import type { Assessment, Finding } from '../caseload/finding.ts';
import type { Profile } from '../profile/index.ts';
import {
  DAY_MS,
  type Instant,
  instantAt,
  type Moment,
  type PlainDate,
  plusDays,
  plusMs,
} from '../time/index.ts';
import type { WeighIn } from '../weight/logs.ts';
import { hasLost } from '../weight/milestones.ts';
import { reducesTreatment } from './changes.ts';
import type { MedicalHistory } from './history.ts';
import { historyFindings } from './historyFlags.ts';
import { type AnnotatedPrescription, doseText } from './prescription.ts';
import { isMaintenanceDose, MAINTENANCE_REVIEW_DAYS } from './titration.ts';
import { standingVersions } from './versions.ts';

const EXPECTED_LOSS_PERCENT = 5;
const RECENT_WEIGHT_DAYS = 14;

export interface PrescribingRecord {
  profile: Pick<Profile, 'onGlp1' | 'startWeightKg'>;
  versions: readonly AnnotatedPrescription[];
  histories: readonly MedicalHistory[];
  isLatestAcknowledged: boolean;
  latestWeight: WeighIn | undefined;
}

/** A finding that only time stands in the way of says `from` when it holds. */
type Rule = (
  record: PrescribingRecord,
  moment: Moment,
) => (Omit<Finding, 'audience'> & { from?: Instant }) | undefined;

const startOf = (date: PlainDate, { timeZone }: Moment): Instant =>
  instantAt(date, '00:00', timeZone);

const newMember: Rule = ({ versions, histories }) => {
  if (versions.length > 0) return undefined;
  const history = histories.length > 0 ? 'history answered' : 'no history yet';
  return {
    kind: 'new_member',
    evidence: history,
    urgency: 'follow_up',
    text: `New member, ${history}`,
  };
};

const alreadyOnGlp1: Rule = ({ profile, versions, histories }) => {
  const outside = histories.at(-1)?.outsideGlp1;
  if (versions.length > 0 || !(profile.onGlp1 || outside)) return undefined;
  const medicine = outside ? doseText(outside) : 'a GLP-1';
  return {
    kind: 'already_on_glp1',
    evidence: medicine,
    urgency: 'today',
    text: `Already on ${medicine}`,
  };
};

const changeNotAcknowledged: Rule = ({ versions, isLatestAcknowledged }) => {
  const latest = versions.at(-1);
  if (!latest || latest.version === 1 || isLatestAcknowledged) return undefined;
  const flag = {
    kind: 'change_not_acknowledged',
    evidence: String(latest.version),
    text: 'Change not acknowledged',
  };
  return reducesTreatment(versions, latest)
    ? { ...flag, urgency: 'today' }
    : { ...flag, urgency: 'follow_up', from: plusMs(latest.createdAt, DAY_MS) };
};

const stepReviewDue: Rule = ({ versions }, moment) => {
  const latest = versions.at(-1);
  if (!latest?.reviewOn) return undefined;
  return {
    kind: 'step_review_due',
    evidence: latest.reviewOn,
    urgency: 'today',
    text: latest.status === 'paused' ? 'Pause review due' : `Step review due: ${latest.doseMg} mg`,
    from: startOf(latest.reviewOn, moment),
  };
};

const lowResponse: Rule = ({ profile, versions, latestWeight }, moment) => {
  const started = standingVersions(versions).filter(({ effectiveAt }) => effectiveAt <= moment.now);
  const first =
    started[
      started.findLastIndex(each => each.status !== 'active' || !isMaintenanceDose(each)) + 1
    ];
  if (!first || !latestWeight) return undefined;
  const judgedOn = plusDays(first.firstDoseOn, MAINTENANCE_REVIEW_DAYS);
  if (latestWeight.date < plusDays(judgedOn, -RECENT_WEIGHT_DAYS)) return undefined;

  if (hasLost(EXPECTED_LOSS_PERCENT, profile.startWeightKg, latestWeight.weightKg))
    return undefined;
  return {
    kind: 'low_response',
    evidence: judgedOn,
    urgency: 'follow_up',
    text: `Under ${EXPECTED_LOSS_PERCENT}% lost after ${MAINTENANCE_REVIEW_DAYS / 7} weeks on the maintenance dose`,
    from: startOf(judgedOn, moment),
  };
};

const RULES = [newMember, alreadyOnGlp1, changeNotAcknowledged, stepReviewDue, lowResponse];

export function assessPrescribing(record: PrescribingRecord, moment: Moment): Assessment {
  const found = RULES.flatMap(rule => rule(record, moment) ?? []);
  const holding = found.flatMap(({ from = moment.now, ...finding }): Finding[] =>
    from <= moment.now ? [{ ...finding, audience: ['doctor'] }] : [],
  );
  const turningPoints = [...found.map(({ from }) => from), record.versions.at(-1)?.effectiveAt];
  return {
    findings: [...historyFindings(record.histories), ...holding],
    recheckAt: min(turningPoints, at => (at && at > moment.now ? at : undefined)),
  };
}
