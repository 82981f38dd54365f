import { KG_PER_LB, readNumber, roundTo } from '../numbers/index.ts';
import { WEIGHT_LIMITS_KG } from '../profile/profile.ts';
import type { FileUnit } from './answers.ts';

const LB_PER_STONE = 14;
const KG_PER: Record<FileUnit, number> = {
  kg: 1,
  st: LB_PER_STONE * KG_PER_LB,
  lb: KG_PER_LB,
  g: 0.001,
};
const UNIT_WORDS: [FileUnit, RegExp][] = [
  ['kg', /\b(kgs?|kilos?|kilogramm?e?s?)\b/],
  ['st', /\b(st|stones?)\b/],
  ['lb', /\b(lbs?|pounds?)\b/],
  ['g', /\b(g|gramm?e?s?)\b/],
];

/** "Weight(kg)", "weight_kg" and "weightKg" all give "weight kg". */
export function wordsOf(text: string): string {
  return text
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z%]+/g, ' ')
    .trim();
}

export function unitIn(text: string): FileUnit | undefined {
  const words = wordsOf(text);
  return words ? UNIT_WORDS.find(([, pattern]) => pattern.test(words))?.[0] : undefined;
}

export function isBlank(cell: string): boolean {
  return /^([-–—?]*|null|none|nan|#?n\/?a)$/i.test(cell);
}

/** Reads "82,5", "8.25E+01", "203.4 lbs" or "15st 10". */
export function kgIn(cell: string, unit: FileUnit): number | undefined {
  const plainCell = /^[\d.]+e[+-]?\d+$/i.test(cell) ? String(Number(cell)) : cell;
  const [, first = '', second] =
    /^([\d.,]+(?:\s\d{3})*)[a-z.:\s-]*(?:([\d.,]+)[a-z.\s]*)?$/i.exec(plainCell) ?? [];
  const amount = readNumber(first, { thousands: unit === 'g' });
  const pounds = second === undefined ? 0 : readNumber(second);
  if (
    amount === undefined ||
    pounds === undefined ||
    (second && unit !== 'st') ||
    pounds >= LB_PER_STONE
  )
    return undefined;
  return roundTo(amount * KG_PER[unit] + pounds * KG_PER_LB, 2);
}

/** "30–300 kg" or "66.1–661.4 lb" */
export function formatWeightLimits(unit: FileUnit): string {
  const { min, max } = WEIGHT_LIMITS_KG;
  return `${[min, max].map(kg => roundTo(kg / KG_PER[unit], 1)).join('–')} ${unit}`;
}
