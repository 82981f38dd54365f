import { roundTo } from '../numbers/index.ts';

export const BMI_FLOOR = 18.5;

/** Named by range alone: BMI is a number here, never a diagnosis. */
export const BMI_BANDS = ['Below 18.5', '18.5–24.9', '25–29.9', '30 and above'] as const;

export function bmiOf(weightKg: number, heightCm: number): number {
  return (weightKg * 10_000) / heightCm ** 2;
}

export function bmiText(weightKg: number, heightCm: number): string {
  return roundTo(bmiOf(weightKg, heightCm), 1).toFixed(1);
}

/** Follows the value shown, so that "25.0" never sits in the band below. */
export function bmiBand(bmi: number): (typeof BMI_BANDS)[number] {
  const shown = roundTo(bmi, 1);
  if (shown < BMI_FLOOR) return BMI_BANDS[0];
  if (shown < 25) return BMI_BANDS[1];
  return shown < 30 ? BMI_BANDS[2] : BMI_BANDS[3];
}
