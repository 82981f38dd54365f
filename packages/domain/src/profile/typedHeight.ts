import { z } from 'zod';
import {
  cmOfFeetAndInches,
  feetAndInches,
  roundTo,
  readNumber,
  type Units,
} from '../numbers/index.ts';
import { HeightCm } from './profile.ts';

const HeightAsTyped = z.object({ cm: z.string(), feet: z.string(), inches: z.string() });
export type HeightAsTyped = z.infer<typeof HeightAsTyped>;

const OUT_OF_RANGE: Record<Units, string> = {
  metric: 'Enter a height from 120 to 230 cm.',
  imperial: 'Enter a height from 4 ft 0 in to 7 ft 6 in.',
};

export function heightAsTyped(cm: number | undefined): HeightAsTyped {
  if (cm === undefined) return { cm: '', feet: '', inches: '' };
  const precise = feetAndInches(cm, 1);
  // A fraction of an inch shows only if one was typed.
  const { feet, inches } =
    cmOfFeetAndInches(precise.feet, precise.inches) === cm ? precise : feetAndInches(cm);
  return { cm: String(roundTo(cm, 1)), feet: String(feet), inches: String(inches) };
}

function cmOf({ cm, feet, inches }: HeightAsTyped, units: Units): number | undefined {
  return units === 'metric'
    ? readNumber(cm)
    : cmOfFeetAndInches(readNumber(feet) ?? NaN, readNumber(inches.trim() || '0') ?? NaN);
}

/** A height's fields, in cm. Left as they were shown, they give back `storedCm` without drift. */
export function typedHeight(units: Units, storedCm?: number): z.ZodType<number, HeightAsTyped> {
  return HeightAsTyped.transform((typed, context) => {
    const cm = cmOf(typed, units);
    if (storedCm && cm === cmOf(heightAsTyped(storedCm), units)) return storedCm;
    const { data } = HeightCm.safeParse(cm);
    if (data === undefined) context.addIssue(OUT_OF_RANGE[units]);
    return data ?? z.NEVER;
  });
}
