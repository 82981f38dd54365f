import type { Assessment, Finding } from '../caseload/finding.ts';
import { RATE_DAYS, weeklyRate } from '../insights/index.ts';
import { doseText, prescriptionAt } from '../prescribing/index.ts';
import { daysBetween, formatDate, instantAt } from '../time/index.ts';
import { findMilestones, weightProgress } from '../weight/index.ts';
import type { PlanKind } from './content.ts';
import { doseInForce, type ProgressFacts } from './publishing.ts';
import type { PlanDecision } from './versions.ts';

const PLATEAU_LOSS_SHARE = 0.005;
const PLATEAU_SPAN_DAYS = 21;
const STARTING_DAYS = 7;

/** Why a plan needs another look. */
export type PlanPrompt = Pick<Finding, 'evidence' | 'text'>;
type Rule = (facts: ProgressFacts, last: PlanDecision) => PlanPrompt | undefined;

const milestoneReached: Rule = ({ profile, weights }, { milestoneIds }) => {
  const fresh = findMilestones(profile, weights).filter(({ id }) => !milestoneIds.includes(id));
  const goal = fresh.findLast(({ type }) => type === 'goal_reached');
  const newest = fresh.at(-1);
  return newest && { evidence: newest.id, text: goal ? 'goal reached' : `${newest.value}% lost` };
};

const plateau: Rule = ({ profile, weights }, last) => {
  const latest = weights.at(-1);
  if (!latest || daysBetween(last.date, latest.date) < RATE_DAYS) return undefined;
  // At the goal, a level weight is the aim.
  if (!weightProgress(profile, latest.weightKg).toGoalKg) return undefined;
  const rate = weeklyRate(weights, latest.date);
  if (!rate || rate.spanDays < PLATEAU_SPAN_DAYS) return undefined;
  const changeShare = (rate.kgPerWeek * RATE_DAYS) / 7 / latest.weightKg;
  if (changeShare <= -PLATEAU_LOSS_SHARE) return undefined;
  return {
    evidence: 'plateau',
    text: changeShare < PLATEAU_LOSS_SHARE ? 'four-week plateau' : 'weight up over four weeks',
  };
};

/** A plan and the first prescription are written together, in either order. */
function doseWrittenFor(
  { prescriptions: [first] }: ProgressFacts,
  last: PlanDecision,
): string | null {
  const startedWithPlan =
    first &&
    first.effectiveAt >= last.createdAt &&
    daysBetween(last.date, first.effectiveOn) <= STARTING_DAYS;
  return startedWithPlan ? doseText(first) : last.dose;
}

const doseChanged: Rule = (facts, last) => {
  const prescription = prescriptionAt(facts.prescriptions, facts.moment.now);
  const dose = doseInForce(facts);
  if (!prescription || prescription.effectiveAt < last.createdAt) return undefined;
  if (dose === doseWrittenFor(facts, last)) return undefined;
  return {
    evidence: `dose:${prescription.version}`,
    text: dose ? 'dose changed' : `treatment ${prescription.status}`,
  };
};

const reviewDateCame: Rule = ({ moment }, { reviewOn }) =>
  reviewOn && reviewOn <= moment.today
    ? { evidence: reviewOn, text: `set for ${formatDate(reviewOn, 'd MMM')}` }
    : undefined;

const CARE_RULES = [milestoneReached, plateau, doseChanged, reviewDateCame];

/** The newest version of a plan, or a later "no change needed". Versions come before checks in the list. */
export function lastPlanDecision(
  decisions: readonly PlanDecision[],
  kind: PlanKind,
): PlanDecision | undefined {
  const own = decisions.filter(decision => decision.kind === kind);
  const newest = Math.max(...own.map(({ version }) => version));
  return own.findLast(({ version }) => version === newest);
}

function carePrompts(facts: ProgressFacts, decisions: readonly PlanDecision[]): PlanPrompt[] {
  const last = lastPlanDecision(decisions, 'care');
  if (!last) return [{ evidence: 'none', text: 'no plan yet' }];
  return CARE_RULES.flatMap(rule => rule(facts, last) ?? []);
}

function dietPrompts(decisions: readonly PlanDecision[]): PlanPrompt[] {
  const version = lastPlanDecision(decisions, 'care')?.version;
  const carePlan = decisions.find(plan => plan.kind === 'care' && plan.version === version);
  const last = lastPlanDecision(decisions, 'diet');
  if (!carePlan || (last && last.createdAt >= carePlan.createdAt)) return [];
  return [{ evidence: `care:${carePlan.version}`, text: last ? 'new care plan' : 'none yet' }];
}

export const PLAN_DUE_TITLES: Record<PlanKind, string> = {
  care: 'Plan review due',
  diet: 'Check the diet plan',
};

/** `decisions` holds at least the current versions, followed by the checks, oldest first. */
export function planPrompts(
  kind: PlanKind,
  facts: ProgressFacts,
  decisions: readonly PlanDecision[],
): PlanPrompt[] {
  return kind === 'care' ? carePrompts(facts, decisions) : dietPrompts(decisions);
}

export function assessPlans(facts: ProgressFacts, decisions: readonly PlanDecision[]): Assessment {
  const flag = (plan: PlanKind, kind: string, audience: Finding['audience']): Finding[] => {
    const prompts = planPrompts(plan, facts, decisions);
    if (prompts.length === 0) return [];
    const causes = [
      lastPlanDecision(decisions, plan)?.id,
      ...prompts.map(({ evidence }) => evidence),
    ];
    const text = `${PLAN_DUE_TITLES[plan]}: ${prompts.map(prompt => prompt.text).join(', ')}`;
    return [{ kind, evidence: causes.join(' ').trim(), urgency: 'follow_up', text, audience }];
  };
  const { today, timeZone } = facts.moment;
  const reviewOn = lastPlanDecision(decisions, 'care')?.reviewOn;
  return {
    findings: [
      ...flag('care', 'plan_review_due', ['doctor']),
      ...flag('diet', 'diet_plan_check', [facts.profile.assignedCoachId ? 'coach' : 'doctor']),
    ],
    recheckAt: reviewOn && reviewOn > today ? instantAt(reviewOn, '00:00', timeZone) : undefined,
  };
}
