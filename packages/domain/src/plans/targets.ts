import { z } from 'zod';
import { numberFrom } from '../api/index.ts';
import { formatWhole } from '../numbers/index.ts';

interface TargetRule {
  name: string;
  unit: string;
  min: number;
  max: number;
  /** A target under this needs the doctor's confirmation. */
  lowBelow: number;
}

export const TARGET_RULES = {
  kcalTarget: { name: 'Calories', unit: 'kcal', min: 500, max: 6000, lowBelow: 1200 },
  proteinTarget: { name: 'Protein', unit: 'g', min: 10, max: 400, lowBelow: 45 },
  carbsTarget: { name: 'Carbs', unit: 'g', min: 0, max: 900, lowBelow: 50 },
  fatTarget: { name: 'Fat', unit: 'g', min: 5, max: 400, lowBelow: 20 },
  waterTargetMl: { name: 'Water', unit: 'ml', min: 500, max: 6000, lowBelow: 1000 },
  stepTarget: { name: 'Steps', unit: '', min: 0, max: 50_000, lowBelow: 1000 },
} satisfies Record<string, TargetRule>;

export type TargetKey = keyof typeof TARGET_RULES;
export const TARGET_KEYS = Object.keys(TARGET_RULES) as TargetKey[];

export function eachTarget<T>(valueOf: (key: TargetKey) => T): Record<TargetKey, T> {
  return Object.fromEntries(TARGET_KEYS.map(key => [key, valueOf(key)])) as Record<TargetKey, T>;
}

/** A day's targets. */
export const PlanTargets = z.object(
  eachTarget(key => {
    const { min, max, unit } = TARGET_RULES[key];
    return numberFrom(min, max, 'a target', unit).int('Enter a whole number.');
  }),
);
export type PlanTargets = z.infer<typeof PlanTargets>;

/** "1,600 kcal" */
export function planTargetText(key: TargetKey, value: number): string {
  return `${formatWhole(value)} ${TARGET_RULES[key].unit}`.trim();
}

/** Names the targets that are unusually low, if any are. */
export function lowTargetsWarning(targets: PlanTargets): string | undefined {
  const sentences = TARGET_KEYS.flatMap(key => {
    const { name, lowBelow } = TARGET_RULES[key];
    return targets[key] < lowBelow
      ? `${name}: ${planTargetText(key, targets[key])} is under ${planTargetText(key, lowBelow)}.`
      : [];
  });
  return sentences.join(' ') || undefined;
}
