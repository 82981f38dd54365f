import {
  countOf,
  dayName,
  daysBetween,
  doseText,
  type PlainDate,
  shortDate,
  weightText,
} from '@stepwell/domain';
import { least, rollups } from 'd3-array';
import { MARK_NAMES } from './MarkShape.tsx';
import type { Timeline } from './timelineLayout.ts';

/** The chart, for a screen reader. */
export function summaryOf({ range, units, weights, goalKg, steps, marks }: Timeline): string {
  const on = ({ date, weightKg }: (typeof weights)[number]): string =>
    `${weightText(weightKg, units)} on ${shortDate(date, range.to)}`;
  const [first, last] = [weights[0], weights.at(-1)];
  return [
    first && last
      ? `Weight chart of ${countOf(weights.length, 'entry', 'entries')}, from ${on(first)} to ${on(last)}`
      : 'Weight chart with no entries in this period',
    `Goal ${weightText(goalKg, units)}`,
    ...steps.map(step => `${doseText(step)} from ${shortDate(step.from, range.to)}`),
    ...rollups(
      marks,
      ({ length }) => length,
      ({ kind }) => MARK_NAMES[kind],
    ).map(count => count.join(': ')),
  ].join('. ');
}

/** The nearest date on which anything happened. */
export function snapped({ weights, marks }: Timeline, date: PlainDate): PlainDate | undefined {
  return least([...weights, ...marks], item => Math.abs(daysBetween(item.date, date)))?.date;
}

export function readOutOf(
  { range, units, weights, steps, marks }: Timeline,
  date: PlainDate,
): string {
  const weight = weights.find(entry => entry.date === date);
  const step = steps.findLast(({ from, until }) => from <= date && (!until || date < until));
  const events = marks.filter(mark => mark.date === date).map(({ text }) => text);
  return [
    dayName(date, range.to),
    weight && weightText(weight.weightKg, units),
    step && `on ${step.doseMg} mg`,
    ...events,
  ]
    .filter(Boolean)
    .join(' · ');
}
