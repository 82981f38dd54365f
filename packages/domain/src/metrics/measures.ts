import { z } from 'zod';
import { numberFrom } from '../api/index.ts';
import { CM_PER_INCH, roundTo, typedNumber, type Units } from '../numbers/index.ts';

const ML_PER_US_FL_OZ = 29.5735;

/** How an amount that is stored in metric is typed and shown. */
export interface Measure {
  what: string;
  /** The limits, in metric. */
  min: number;
  max: number;
  unit: string;
  metricPerUnit: number;
}

const water = { what: 'an amount', min: 50, max: 5000 };
export const WATER_MEASURE: Record<Units, Measure> = {
  metric: { ...water, unit: 'ml', metricPerUnit: 1 },
  imperial: { ...water, unit: 'fl oz', metricPerUnit: ML_PER_US_FL_OZ },
};

const girth = { what: 'a length', min: 10, max: 300 };
export const GIRTH_MEASURE: Record<Units, Measure> = {
  metric: { ...girth, unit: 'cm', metricPerUnit: 1 },
  imperial: { ...girth, unit: 'in', metricPerUnit: CM_PER_INCH },
};

export function storedAmount({ min, max, what, unit }: Measure): z.ZodNumber {
  return numberFrom(min, max, what, unit);
}

export function toStoredAmount(shown: number, { metricPerUnit }: Measure): number {
  return roundTo(shown * metricPerUnit, 4);
}

const figures = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

/** "1,250" or "36.2", with a second decimal only if one was typed. */
export function measureFigure(stored: number, measure: Measure): string {
  const shown = stored / measure.metricPerUnit;
  const wasTyped = toStoredAmount(roundTo(shown, 2), measure) === stored;
  return figures.format(roundTo(shown, wasTyped ? 2 : 1));
}

/** "1,250 ml" */
export function measureText(stored: number, measure: Measure): string {
  return `${measureFigure(stored, measure)} ${measure.unit}`;
}

/** A field's text, in metric. Left as it was shown, it gives back `stored` without drift. */
export function typedMeasure(measure: Measure, stored?: number | null): z.ZodType<number, string> {
  const { what, min, max, unit, metricPerUnit } = measure;
  const lowest = Math.ceil((min / metricPerUnit) * 10) / 10;
  const highest = figures.format(Math.floor((max / metricPerUnit) * 10) / 10);
  const message = `Enter ${what} from ${lowest} to ${highest} ${unit}.`;
  return typedNumber({ thousands: unit === 'ml' })
    .transform(shown =>
      stored && String(shown) === measureFigure(stored, measure)
        ? stored
        : toStoredAmount(shown, measure),
    )
    .pipe(z.number().min(min, message).max(max, message));
}
