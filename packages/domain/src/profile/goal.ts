import { fromKg, roundTo, toKg, type Units, weightText } from '../numbers/index.ts';
import { daysBetween, type PlainDate, plusDays } from '../time/index.ts';
import { BMI_FLOOR } from './bmi.ts';
import { type Goal, WEIGHT_LIMITS_KG } from './profile.ts';

export const STEADY_KG_PER_WEEK = 1;

function floorKg(heightCm: number): number {
  return (BMI_FLOOR * heightCm ** 2) / 10_000;
}

/** The lowest goal allowed, rounded up to a figure that can be typed in these units. */
export function lowestGoalKg(heightCm: number, units: Units): number {
  const lowest = fromKg(Math.max(floorKg(heightCm), WEIGHT_LIMITS_KG.min) + 0.0005, units);
  return toKg(Math.ceil(lowest * 10) / 10, units);
}

export function goalFloorError(goalKg: number, heightCm: number, units: Units): string | undefined {
  if (goalKg >= floorKg(heightCm)) return undefined;
  const lowest = weightText(lowestGoalKg(heightCm, units), units);
  return `A goal cannot give a BMI below ${BMI_FLOOR}. For your height, choose ${lowest} or more.`;
}

export function isMaintenance({ weightKg, fromKg }: Pick<Goal, 'weightKg' | 'fromKg'>): boolean {
  return weightKg >= fromKg;
}

export interface GoalPace {
  kgPerWeek: number;
  tooFast: boolean;
  /** The first date that needs no more than the steady rate. */
  steadyDate: PlainDate;
}

/** The rate of loss that a goal needs. A maintenance goal, or a date gone by, has none. */
export function goalPace(
  currentKg: number,
  goalKg: number,
  today: PlainDate,
  goalDate: PlainDate,
): GoalPace | undefined {
  const toLoseKg = roundTo(currentKg - goalKg, 3);
  const days = daysBetween(today, goalDate);
  if (toLoseKg <= 0 || days <= 0) return undefined;
  const steadyDays = Math.ceil((toLoseKg / STEADY_KG_PER_WEEK) * 7);
  return {
    kgPerWeek: (toLoseKg / days) * 7,
    tooFast: days < steadyDays,
    steadyDate: plusDays(today, steadyDays),
  };
}
