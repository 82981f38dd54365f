import {
  type Challenge,
  type ChallengeMetric,
  challengeStatus,
  countOf,
  daysBetween,
  type PlainDate,
} from '@stepwell/domain';
import { enUS } from 'date-fns/locale/en-US';

export const METRIC_NAMES: Record<ChallengeMetric, string> = {
  steps: 'Steps',
  active_minutes: 'Active minutes',
};

/** "5,000 steps" */
export function amountText(amount: number, metric: ChallengeMetric): string {
  return countOf(amount, metric === 'steps' ? 'step' : 'minute');
}

export function timingText(challenge: Challenge, today: PlainDate): string {
  const status = challengeStatus(challenge, today);
  if (status === 'closed') return 'Ended';
  if (status === 'upcoming')
    return `Starts in ${countOf(daysBetween(today, challenge.startDate), 'day')}`;
  return today === challenge.endDate
    ? 'Last day'
    : `${countOf(daysBetween(today, challenge.endDate), 'day')} left`;
}

/** "You are 4th of 18" or "18 joined". */
export function standingText({ status, rank, progress, participants }: Challenge): string {
  if (rank && progress > 0)
    return `You ${status === 'closed' ? 'came' : 'are'} ${enUS.localize.ordinalNumber(rank)} of ${participants}`;
  return participants > 0 ? `${countOf(participants, 'member')} joined` : 'Nobody has joined yet';
}
