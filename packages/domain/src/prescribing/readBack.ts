import { toCardinal } from 'n2words/en-GB';
import { formatDate, type PlainDate } from '../time/index.ts';
import { hasSameTerms } from '../treatment/news.ts';
import { MEDICINE_ROUTE_NAMES } from './formulary.ts';
import { doseText, intervalText, type Prescription } from './prescription.ts';
import type { ProposedOrder } from './proposal.ts';

/** "Zero point two five milligrams": digit by digit, so that 0.25 cannot be heard as twenty-five. */
function amountInWords(doseMg: number): string {
  const [whole = '', fraction] = String(doseMg).split('.');
  const decimals = fraction ? ['point', ...[...fraction].map(digit => toCardinal(digit))] : [];
  const words = [toCardinal(whole), ...decimals, doseMg === 1 ? 'milligram' : 'milligrams'].join(
    ' ',
  );
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "Wegovy 0.25 mg, every 7 days" */
export function regimenText(version: Prescription): string {
  return `${doseText(version)}, ${intervalText(version.frequencyDays)}`;
}

export interface OrderReadBack {
  headline: string;
  sentence: string;
  /** What else the order does. */
  effects: string[];
}

export function readOrderBack(
  { facts, before, after, product, firstDose }: ProposedOrder,
  memberName: string,
  today: PlainDate,
): OrderReadBack {
  const day = (date: PlainDate): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
  const latest = facts.versions.at(-1);
  const effects = [
    firstDose && product && `${MEDICINE_ROUTE_NAMES[product.route]}.`,
    firstDose &&
      before &&
      !hasSameTerms(before, after) &&
      `Was ${before.status === 'active' ? '' : `${before.status} on `}${regimenText(before)}.`,
    latest &&
      latest !== before &&
      `Cancels version ${latest.version}, which was to start on ${day(latest.effectiveOn)}.`,
    after.reviewOn && `Review on ${day(after.reviewOn)}.`,
  ].filter(effect => typeof effect === 'string');

  if (!firstDose)
    return {
      headline: `${after.status === 'paused' ? 'Pause' : 'End'} ${doseText(after)}`,
      sentence: `No doses or reminders for ${memberName} from ${day(after.effectiveOn)}.`,
      effects,
    };
  return {
    headline: regimenText(after),
    sentence: `${amountInWords(after.doseMg)} for ${memberName}, from the dose of ${day(firstDose.dueDate)}.`,
    effects,
  };
}
