import { max } from 'd3-array';
import { countOf } from '../numbers/index.ts';
import { daysBetween, plusDays } from '../time/calendar.ts';
import { formatDate } from '../time/format.ts';
import { DAY_MS, msBetween } from '../time/index.ts';
import { isUrgentSymptom, symptomText } from '../treatment/symptoms.ts';
import {
  dosesInABreak,
  isBrandNamed,
  isSameProduct,
  type Product,
  productFor,
} from './formulary.ts';
import { historyPartText } from './history.ts';
import { intervalText, type OrderWarning, type PrescriberNotes } from './prescription.ts';
import type { ProposedOrder } from './proposal.ts';
import { SCREENING, type ScreeningKey } from './screening.ts';

const RECENT_SYMPTOM_DAYS = 28;

/** Gives the warning's words, or nothing if all is well. */
type LabelRule = (order: ProposedOrder, product: Product) => string | false | undefined;

const maximumOf = ({ stepsMg }: Product): number => Math.max(...stepsMg);

/** The amount that the member was last on, of this product, here or elsewhere. */
function lastAmountMg({ facts, before, after }: ProposedOrder): number | undefined {
  const last = before ?? facts.history?.outsideGlp1;
  return last && isSameProduct(last, after) ? last.doseMg : undefined;
}

const LABEL_RULES: Record<string, LabelRule> = {
  assumed_product: ({ after }, product) =>
    !isBrandNamed(after.medicine, product) &&
    `“${after.medicine}” names no product, so it is checked as ${product.name}. Pick one if you mean another.`,

  above_maximum: ({ after }, product) =>
    after.doseMg > maximumOf(product) &&
    `${after.doseMg} mg is above the maximum of ${maximumOf(product)} mg for ${product.name}.`,

  off_label_amount: ({ after }, product) =>
    after.doseMg < maximumOf(product) &&
    !product.stepsMg.includes(after.doseMg) &&
    `${after.doseMg} mg is not a label step of ${product.name}.`,

  off_label_interval: ({ after }, { name, frequencyDays }) =>
    after.frequencyDays !== frequencyDays &&
    `The label gives ${name} ${intervalText(frequencyDays)}, not ${intervalText(after.frequencyDays)}.`,

  skipped_step(order, { stepsMg }) {
    const { doseMg } = order.after;
    const skipped = stepsMg.filter(mg => mg > (lastAmountMg(order) ?? 0) && mg < doseMg);
    return (
      skipped.length > 0 &&
      `${doseMg} mg skips ${countOf(skipped.length, 'label step')}: ${skipped.join(', ')} mg.`
    );
  },

  early_increase({ before, after, earlierDoses }, { daysOnStep }) {
    if (!before || !isSameProduct(before, after) || after.doseMg <= before.doseMg) return undefined;
    const lastOfOtherStep = earlierDoses.findLastIndex(({ doseMg }) => doseMg !== before.doseMg);
    const dosesOnStep = earlierDoses
      .slice(lastOfOtherStep + 1)
      .filter(({ status }) => status === 'taken' || status === 'due');
    const days = new Set(dosesOnStep.map(({ dueDate }) => dueDate)).size * before.frequencyDays;
    return (
      days < daysOnStep &&
      `Early increase: the doses taken of ${before.doseMg} mg cover ${countOf(days, 'day')}, where the label asks for ${daysOnStep}.`
    );
  },

  soon_after_outside_dose({ facts, before, firstDose }) {
    const outside = facts.history?.outsideGlp1;
    if (before || !outside || !firstDose) return undefined;
    const days = daysBetween(outside.lastDoseOn, firstDose.dueDate);
    const usualDays = productFor(outside)?.frequencyDays ?? 0;
    return (
      days < usualDays &&
      `The first dose comes ${countOf(days, 'day')} after their last ${outside.medicine}, which is taken ${intervalText(usualDays)}.`
    );
  },

  after_break({ facts, after, change, firstDose }, { stepsMg }) {
    const lastTakenAt = max(facts.answers, ({ takenAt }) => takenAt ?? undefined);
    const isLower = change === 'step_down' || after.doseMg <= Math.min(...stepsMg);
    if (!lastTakenAt || !firstDose || isLower) return undefined;
    const days = Math.round(msBetween(lastTakenAt, firstDose.dueAt) / DAY_MS);
    const dosesLeftOut = Math.round(days / after.frequencyDays) - 1;
    return (
      dosesLeftOut >= dosesInABreak(after) &&
      `The first dose comes ${days} days after the last one taken. After such a break, some labels restart lower.`
    );
  },
};

function labelWarnings(order: ProposedOrder): OrderWarning[] {
  const { product, after } = order;
  if (!product) {
    const text = `“${after.medicine}” is not in the formulary, so its amount has not been checked.`;
    return [{ kind: 'not_in_formulary', text, needsOverride: false }];
  }
  return Object.entries(LABEL_RULES).flatMap(([kind, rule]) => {
    const text = rule(order, product);
    return text ? { kind, text, needsOverride: kind === 'above_maximum' } : [];
  });
}

const AFFECT_THE_PILL = ['tirzepatide', 'orforglipron'];

function bearsOn({ product, change }: ProposedOrder, key: ScreeningKey): boolean {
  if (key !== 'oral_contraceptive') return true;
  const startsOrRises = ['start', 'restart', 'switch', 'step_up'].includes(change);
  return startsOrRises && (!product || AFFECT_THE_PILL.includes(product.ingredient));
}

function historyWarnings(order: ProposedOrder): OrderWarning[] {
  const { history } = order.facts;
  if (!history)
    return [
      {
        kind: 'no_history',
        text: 'The medical history is unanswered, so nothing has been screened.',
        needsOverride: false,
      },
    ];

  const warnings: OrderWarning[] = history.applies
    .filter(key => bearsOn(order, key))
    .map(kind => {
      const { name, concern, contraindicates = false } = SCREENING[kind];
      return { kind, text: `${name}. ${concern}`, needsOverride: contraindicates };
    });
  if (history.outsideGlp1)
    warnings.push({
      kind: 'outside_glp1',
      text: `Reports ${historyPartText(history, 'outsideGlp1')}, from elsewhere. Labels rule out a second GLP-1 medicine.`,
      needsOverride: false,
    });
  return warnings;
}

function findSymptomWarnings({ facts, after }: ProposedOrder): OrderWarning[] {
  const since = plusDays(after.createdAt.slice(0, 10), -RECENT_SYMPTOM_DAYS);
  const report = facts.checkIns.findLast(
    checkIn => checkIn.date >= since && isUrgentSymptom(checkIn),
  );
  if (!report) return [];
  const text = `${symptomText(report)}, reported on ${formatDate(report.date, 'd MMM')}.`;
  return [{ kind: 'urgent_symptom', text, needsOverride: false }];
}

/** The gravest come first. Pausing and ending raise none. */
export function orderWarnings(order: ProposedOrder): OrderWarning[] {
  if (order.after.status !== 'active') return [];
  const warnings = [
    ...findSymptomWarnings(order),
    ...historyWarnings(order),
    ...labelWarnings(order),
  ];
  return [true, false].flatMap(grave =>
    warnings.filter(({ needsOverride }) => needsOverride === grave),
  );
}

/** Standing conditions, which do not change from one step to the next. */
const TICKED_ONCE = [
  'pancreatitis',
  'gallbladder',
  'gut_disease',
  'kidney_disease',
  'insulin',
  'retinopathy',
  'eating_disorder',
  'low_mood',
  'outside_glp1',
];

/** The warnings whose tick carries over from a version, so that the new ones stand out. */
export function standingWarnings(version: PrescriberNotes | undefined): OrderWarning[] {
  return version?.warnings.filter(({ kind, ticked }) => ticked && TICKED_ONCE.includes(kind)) ?? [];
}
