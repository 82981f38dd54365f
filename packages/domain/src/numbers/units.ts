import { z } from 'zod';
import { formatSigned, roundTo } from './format.ts';

export const Units = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof Units>;

export const UNITS_NAMES: Record<Units, string> = { metric: 'Metric', imperial: 'Imperial' };

export const KG_PER_LB = 0.45359237;
export const CM_PER_INCH = 2.54;

export const WEIGHT_UNIT: Record<Units, string> = { metric: 'kg', imperial: 'lb' };

export function fromKg(kg: number, units: Units): number {
  return units === 'metric' ? kg : kg / KG_PER_LB;
}

/** Whole grams are fine enough for typed pounds to come back as typed. */
export function toKg(weight: number, units: Units): number {
  return roundTo(units === 'metric' ? weight : weight * KG_PER_LB, 3);
}

/** "90.4" */
export function weightFigure(kg: number, units: Units): string {
  return roundTo(fromKg(kg, units), 1).toFixed(1);
}

/** "90.4" or "90.45": a form shows a second decimal if one was typed. */
export function weightAsTyped(kg: number, units: Units): string {
  const typed = roundTo(fromKg(kg, units), 2);
  return toKg(typed, units) === kg ? typed.toFixed(2).replace(/0$/, '') : weightFigure(kg, units);
}

/** "90.4 kg" */
export function weightText(kg: number, units: Units): string {
  return `${weightFigure(kg, units)} ${WEIGHT_UNIT[units]}`;
}

/** "−5.6 kg" */
export function weightChangeText(kg: number, units: Units): string {
  return `${formatSigned(fromKg(kg, units))} ${WEIGHT_UNIT[units]}`;
}

export function feetAndInches(cm: number, decimals = 0): { feet: number; inches: number } {
  // Rounded before it is split, or 182 cm would read 5 ft 12 in.
  const total = roundTo(cm / CM_PER_INCH, decimals);
  return { feet: Math.floor(total / 12), inches: roundTo(total % 12, decimals) };
}

export function cmOfFeetAndInches(feet: number, inches: number): number {
  return roundTo((feet * 12 + inches) * CM_PER_INCH, 2);
}

export function heightText(cm: number, units: Units): string {
  const { feet, inches } = feetAndInches(cm);
  return units === 'metric' ? `${roundTo(cm, 1)} cm` : `${feet} ft ${inches} in`;
}
