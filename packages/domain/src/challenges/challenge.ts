import { z } from 'zod';
import { Id, numberFrom, requiredText } from '../api/index.ts';
import type { LogFields } from '../logs/index.ts';
import { stepsOfDay, totalActiveMinutes } from '../metrics/index.ts';
import { datesIn, daysBetween, PlainDate } from '../time/index.ts';

const LONGEST_CHALLENGE_DAYS = 366;

export const ChallengeMetric = z.enum(
  ['steps', 'active_minutes'],
  'Choose steps or active minutes.',
);
export type ChallengeMetric = z.infer<typeof ChallengeMetric>;

const ChallengeStatus = z.enum(['upcoming', 'active', 'closed']);

const ChallengeFields = z.object({
  title: requiredText(80, 'Give the challenge a title.'),
  metric: ChallengeMetric,
  target: numberFrom(1, 10_000_000, 'a target').int('Enter a whole number.'),
  startDate: PlainDate,
  endDate: PlainDate,
});

export const NewChallenge = ChallengeFields.refine(
  ({ startDate, endDate }) => startDate <= endDate,
  { path: ['endDate'], error: 'The last day cannot be before the first.' },
).refine(({ startDate, endDate }) => daysBetween(startDate, endDate) < LONGEST_CHALLENGE_DAYS, {
  path: ['endDate'],
  error: 'A challenge can last at most a year.',
});
export type NewChallenge = z.infer<typeof NewChallenge>;

/** A challenge as one person sees it. */
export const Challenge = ChallengeFields.extend({
  id: Id,
  status: ChallengeStatus,
  participants: z.int(),
  joined: z.boolean(),
  progress: z.number(),
  rank: z.int().nullable(),
  /** The name that this person has on its leaderboard. */
  joinedAs: z.string().nullable(),
});
export type Challenge = z.infer<typeof Challenge>;

/** It holds nothing that leads to an account. Equal totals share a rank. */
const Standing = z.object({
  rank: z.int(),
  displayName: z.string(),
  progress: z.number(),
  isYou: z.boolean(),
});
export type ChallengeStanding = z.infer<typeof Standing>;

export const ChallengeWithLeaders = Challenge.extend({ leaderboard: z.array(Standing) });
export type ChallengeWithLeaders = z.infer<typeof ChallengeWithLeaders>;

/** The end date counts in full. */
export function challengeStatus(
  { startDate, endDate }: Pick<Challenge, 'startDate' | 'endDate'>,
  today: PlainDate,
): Challenge['status'] {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'closed' : 'active';
}

/** The phone's own count, which includes unsent logs. The database keeps the same for ranking. */
export function challengeProgress(
  { metric, startDate, endDate }: NewChallenge,
  activities: LogFields<'activity'>[],
): number {
  const totalOf = metric === 'steps' ? stepsOfDay : totalActiveMinutes;
  return datesIn({ from: startDate, to: endDate }).reduce(
    (total, day) => total + totalOf(activities.filter(({ date }) => date === day)),
    0,
  );
}
