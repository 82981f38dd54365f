import { z } from 'zod';
import {
  fromKg,
  toKg,
  typedNumber,
  type Units,
  WEIGHT_UNIT,
  weightAsTyped,
} from '../numbers/index.ts';
import { WEIGHT_LIMITS_KG, WeightKg } from '../profile/index.ts';

/** A weight field's text, in kg. Left as it was shown, it gives back `storedKg` without drift. */
export function typedWeight(units: Units, storedKg?: number): z.ZodType<number, string> {
  const min = Math.ceil(fromKg(WEIGHT_LIMITS_KG.min, units) * 10) / 10;
  const max = Math.floor(fromKg(WEIGHT_LIMITS_KG.max, units) * 10) / 10;
  return typedNumber()
    .transform(weight =>
      storedKg && weight === Number(weightAsTyped(storedKg, units))
        ? storedKg
        : toKg(weight, units),
    )
    .pipe(
      z
        .number()
        .refine(
          kg => WeightKg.safeParse(kg).success,
          `Enter a weight from ${min} to ${max} ${WEIGHT_UNIT[units]}.`,
        ),
    );
}
