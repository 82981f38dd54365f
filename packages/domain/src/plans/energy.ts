import { sum } from 'd3-array';
import type { ActivityLevel, Profile, Sex } from '../profile/index.ts';
import { ageOn, type PlainDate } from '../time/index.ts';
import type { PlanTargets } from './targets.ts';

const KCAL_PER_GRAM = { proteinTarget: 4, carbsTarget: 4, fatTarget: 9 };
type MacroKey = keyof typeof KCAL_PER_GRAM;
const MACRO_KEYS = Object.keys(KCAL_PER_GRAM) as MacroKey[];

// The equation has a constant for two sexes only, so anyone else gets the midpoint.
const SEX_KCAL: Record<Sex, number> = { female: -161, male: 5, other: -78 };
const ACTIVITY_FACTOR: Record<ActivityLevel, number> = { low: 1.2, moderate: 1.55, high: 1.725 };

export function macroTargetsKcal(targets: Pick<PlanTargets, MacroKey>): number {
  return sum(MACRO_KEYS, key => targets[key] * KCAL_PER_GRAM[key]);
}

/** The macros that each hold more energy than the whole day's calories. */
export function impossibleMacros(targets: PlanTargets): MacroKey[] {
  return MACRO_KEYS.filter(key => targets[key] * KCAL_PER_GRAM[key] > targets.kcalTarget);
}

/** The Mifflin-St Jeor estimate, at rest and with the member's activity, to the nearest 10 kcal. */
export function estimatedEnergyNeed(
  {
    sex,
    dob,
    heightCm,
    activityLevel,
  }: Pick<Profile, 'sex' | 'dob' | 'heightCm' | 'activityLevel'>,
  weightKg: number,
  today: PlainDate,
): { restingKcal: number; dailyKcal: number } {
  const resting = 10 * weightKg + 6.25 * heightCm - 5 * ageOn(today, dob) + SEX_KCAL[sex];
  const rounded = (kcal: number): number => Math.round(kcal / 10) * 10;
  return {
    restingKcal: rounded(resting),
    dailyKcal: rounded(resting * ACTIVITY_FACTOR[activityLevel]),
  };
}
