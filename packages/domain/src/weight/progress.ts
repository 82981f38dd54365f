import { roundTo, type Units, weightChangeText } from '../numbers/index.ts';
import { isMaintenance, type Profile } from '../profile/index.ts';

export interface WeightProgress {
  currentKg: number;
  /** Since the start weight; a loss is negative. */
  changeKg: number;
  changePercent: number;
  /** Zero once the goal is reached, and null for a maintenance goal. */
  toGoalKg: number | null;
}

export function weightProgress(
  profile: Pick<Profile, 'startWeightKg' | 'goals'>,
  currentKg = profile.startWeightKg,
): WeightProgress {
  const changeKg = roundTo(currentKg - profile.startWeightKg, 3);
  const goal = profile.goals.at(-1);
  return {
    currentKg,
    changeKg,
    changePercent: (changeKg / profile.startWeightKg) * 100,
    toGoalKg:
      goal && !isMaintenance(goal) ? Math.max(0, roundTo(currentKg - goal.weightKg, 3)) : null,
  };
}

/** "−5.6 kg (5.8%)" */
export function progressText({ changeKg, changePercent }: WeightProgress, units: Units): string {
  return `${weightChangeText(changeKg, units)} (${Math.abs(changePercent).toFixed(1)}%)`;
}
