import { RATE_DAYS, weeklyRate } from '../insights/index.ts';
import { roundTo, weightText } from '../numbers/index.ts';
import { BMI_FLOOR, bmiOf, type Profile } from '../profile/index.ts';
import {
  daysBetween,
  instantAt,
  type Moment,
  type PlainDate,
  plusDays,
  shortDate,
} from '../time/index.ts';
import type { WeighIn } from '../weight/logs.ts';
import type { Assessment, Finding } from './finding.ts';

const FAST_KG_PER_WEEK = 1.5;
// Close to four weeks: few people weigh in on both the first and the last day.
const SHORTEST_SPAN_DAYS = 24;
const SILENT_DAYS = 14;

const audience: Finding['audience'] = ['doctor', 'coach'];

/**
 * The evidence for a lasting state: the first entry that shows it, renewed by one that still does
 * four weeks later. Were it the latest entry, a resolved flag would return every morning.
 */
function evidenceOf(weights: readonly WeighIn[], shows: (entry: WeighIn) => boolean): PlainDate {
  return weights
    .filter(shows)
    .map(({ date }) => date)
    .reduce((since, date) => (daysBetween(since, date) < RATE_DAYS ? since : date));
}

function fastLoss(weights: readonly WeighIn[]): Finding | undefined {
  const lossAt = ({ date }: WeighIn): number => {
    const rate = weeklyRate(weights, date);
    // Whole grams, so that exactly 1.5 kg a week is not above it.
    return rate && rate.spanDays >= SHORTEST_SPAN_DAYS ? roundTo(-rate.kgPerWeek, 3) : 0;
  };
  const isFast = (entry: WeighIn): boolean => lossAt(entry) > FAST_KG_PER_WEEK;
  const latest = weights.at(-1);
  if (!latest || !isFast(latest)) return undefined;
  return {
    kind: 'fast_loss',
    evidence: evidenceOf(weights, isFast),
    urgency: 'follow_up',
    text: `Losing ${weightText(lossAt(latest), 'metric')} a week`,
    audience,
  };
}

function lowBmi(weights: readonly WeighIn[], heightCm: number): Finding | undefined {
  const isLow = ({ weightKg }: WeighIn): boolean => bmiOf(weightKg, heightCm) < BMI_FLOOR;
  const latest = weights.at(-1);
  if (!latest || !isLow(latest)) return undefined;
  return {
    kind: 'low_bmi',
    evidence: evidenceOf(weights, isLow),
    urgency: 'today',
    text: `BMI under ${BMI_FLOOR} at ${weightText(latest.weightKg, 'metric')}`,
    audience,
  };
}

function noWeight(since: PlainDate, today: PlainDate): Finding {
  return {
    kind: 'no_weight',
    evidence: since,
    urgency: 'follow_up',
    text: `No weight since ${shortDate(since, today)}`,
    audience,
  };
}

/** `history` runs oldest first. Weights from before the member joined raise no flag. */
export function assessWeights(
  { joinedOn, heightCm }: Pick<Profile, 'joinedOn' | 'heightCm'>,
  history: readonly WeighIn[],
  { today, timeZone }: Moment,
): Assessment {
  const weights = history.filter(({ date }) => date >= joinedOn);
  const lastDate = weights.at(-1)?.date ?? joinedOn;
  const silentFrom = plusDays(lastDate, SILENT_DAYS);
  const isSilent = today >= silentFrom;
  return {
    findings: [
      lowBmi(weights, heightCm),
      isSilent ? noWeight(lastDate, today) : fastLoss(weights),
    ].filter(finding => finding !== undefined),
    recheckAt: isSilent ? undefined : instantAt(silentFrom, '00:00', timeZone),
  };
}
