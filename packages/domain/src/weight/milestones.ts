import { z } from 'zod';
import { Id } from '../api/index.ts';
import { acknowledgementId } from '../logs/acknowledgement.ts';
import { isMaintenance, type Profile } from '../profile/index.ts';
import { Instant, instantAt, PlainDate } from '../time/index.ts';
import type { WeighIn } from './logs.ts';

export const MILESTONE_STEP_PERCENT = 5;

export const Milestone = z.object({
  /** Also the id of its acknowledgement. */
  id: z.string(),
  userId: Id,
  type: z.enum(['percent_lost', 'goal_reached']),
  /** The percentage, or the goal in kg. */
  value: z.number(),
  achievedAt: Instant,
  date: PlainDate,
  weightKg: z.number(),
});
export type Milestone = z.infer<typeof Milestone>;

type Member = Pick<Profile, 'userId' | 'startWeightKg' | 'joinedOn' | 'goals' | 'timeZone'>;

const toGrams = (kg: number): number => Math.round(kg * 1000);

export function weightAtPercentLost(startKg: number, percent: number): number {
  return (toGrams(startKg) * (100 - percent)) / 100_000;
}

// Whole grams: in floating-point kilograms, 82 down to 77.9 falls just short of 5 %. One gram is
// allowed, because an exact 5 % in pounds can miss the line by that much once converted.
export function hasLost(percent: number, startKg: number, weightKg: number): boolean {
  return (toGrams(weightKg) - 1) * 100 < toGrams(startKg) * (100 - percent);
}

/**
 * Milestones are derived, never stored: regaining and losing again finds nothing new, and
 * correcting a mistyped weight withdraws what it earned. `weights` run oldest first.
 */
export function findMilestones(member: Member, weights: readonly WeighIn[]): Milestone[] {
  const { userId, startWeightKg, joinedOn, goals, timeZone } = member;
  const found = new Map<string, Milestone>();
  const record = (type: Milestone['type'], value: number, { date, weightKg }: WeighIn): void => {
    const id = acknowledgementId(type, value);
    if (found.has(id)) return;
    found.set(id, {
      id,
      userId,
      type,
      value,
      date,
      weightKg,
      achievedAt: instantAt(date, '00:00', timeZone),
    });
  };

  let percent = MILESTONE_STEP_PERCENT;
  for (const entry of weights) {
    if (entry.date < joinedOn) continue;
    for (; hasLost(percent, startWeightKg, entry.weightKg); percent += MILESTONE_STEP_PERCENT) {
      record('percent_lost', percent, entry);
    }
    goals.forEach((goal, index) => {
      const inForce =
        entry.date >= goal.setOn && entry.date <= (goals[index + 1]?.setOn ?? entry.date);
      if (inForce && !isMaintenance(goal) && toGrams(entry.weightKg) <= toGrams(goal.weightKg)) {
        record('goal_reached', goal.weightKg, entry);
      }
    });
  }
  return [...found.values()];
}
