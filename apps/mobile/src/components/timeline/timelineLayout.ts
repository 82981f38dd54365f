import {
  type DateRange,
  dateOfDayNumber,
  dayNumber,
  type DoseStep,
  fromKg,
  type PlainDate,
  type Units,
  type WeighIn,
} from '@stepwell/domain';
import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { TimelineMark } from '../../navigation/index.ts';

export interface Timeline {
  range: DateRange;
  units: Units;
  /** These two hold the same dates, all within the range. */
  weights: readonly WeighIn[];
  trend: readonly WeighIn[];
  goalKg: number;
  steps: readonly DoseStep[];
  marks: readonly TimelineMark[];
}

const LANES: Record<string, TimelineMark['kind'][]> = {
  Doses: ['taken', 'skipped', 'due', 'missed'],
  Symptoms: ['mildSymptom', 'strongSymptom'],
  Plan: ['plan'],
  Visits: ['visit'],
};

export const LANE_HEIGHT = 28;
const AXIS_HEIGHT = 22;
const STEP_LABEL_HEIGHT = 30;
const INSET = 12;
const ROOMY_WIDTH = 480;

export interface TimelineLayout {
  left: number;
  right: number;
  plotBottom: number;
  height: number;
  /** There is room to name the lanes. */
  roomy: boolean;
  lanes: { name: string; middle: number; marks: TimelineMark[] }[];
  weightTicks: { y: number; text: string }[];
  dateTicks: PlainDate[];
  x: (date: PlainDate) => number;
  y: (kg: number) => number;
  dateAt: (x: number) => PlainDate;
}

export function layOut(
  { range, units, weights, goalKg, marks }: Timeline,
  width: number,
): TimelineLayout {
  const roomy = width >= ROOMY_WIDTH;
  const left = roomy ? 68 : 30;
  const plotBottom = roomy ? 280 : 210;
  const lanes = Object.entries(LANES)
    // In the lane's order, so that a missed dose is drawn over its taken neighbours.
    .map(([name, kinds]) => ({
      name,
      marks: kinds.flatMap(kind => marks.filter(mark => mark.kind === kind)),
    }))
    .filter(lane => lane.marks.length > 0)
    .map((lane, index) => ({ ...lane, middle: plotBottom + (index + 0.5) * LANE_HEIGHT }));

  const [firstDay, lastDay] = [dayNumber(range.from), dayNumber(range.to)];
  const days = scaleLinear([firstDay, lastDay], [left + INSET, width - INSET]).clamp(true);
  const [lowest = 0, highest = 0] = extent(
    [goalKg, ...weights.map(({ weightKg }) => weightKg)],
    kg => fromKg(kg, units),
  );
  // The margin also gives a single point or a level line an axis to stand on.
  const margin = Math.max(1, (highest - lowest) * 0.05);
  const values = scaleLinear([lowest - margin, highest + margin], [plotBottom, STEP_LABEL_HEIGHT]);
  const gaps = roomy ? 5 : 3;

  return {
    left,
    right: width,
    plotBottom,
    height: plotBottom + lanes.length * LANE_HEIGHT + AXIS_HEIGHT,
    roomy,
    lanes,
    weightTicks: values
      .ticks(4)
      .filter(Number.isInteger)
      .map(value => ({ y: values(value), text: String(value) })),
    dateTicks: [
      ...new Set(
        Array.from({ length: gaps + 1 }, (_, index) =>
          dateOfDayNumber(Math.round(firstDay + ((lastDay - firstDay) * index) / gaps)),
        ),
      ),
    ],
    x: date => days(dayNumber(date)),
    y: kg => values(fromKg(kg, units)),
    dateAt: x => dateOfDayNumber(Math.round(days.invert(x))),
  };
}

/** Keeps one item in every `pixels`, so that years of entries draw as fast as a month's. */
export function thinned<Item extends { date: PlainDate }>(
  items: readonly Item[],
  { x }: TimelineLayout,
  pixels: number,
  kindOf?: (item: Item) => string,
): Item[] {
  return [
    ...new Map(
      items.map(item => [`${kindOf?.(item)} ${Math.round(x(item.date) / pixels)}`, item]),
    ).values(),
  ];
}

const BADGE_WIDTH = 24;

/** Drops each mark whose badge a later mark's badge would partly cover. */
export function dropCoveredBadges(
  marks: readonly TimelineMark[],
  { x }: TimelineLayout,
): TimelineMark[] {
  const isCovered = ({ date }: TimelineMark, index: number): boolean =>
    marks
      .slice(index + 1)
      .some(later => later.badge && Math.abs(x(later.date) - x(date)) < BADGE_WIDTH);
  return marks.filter((mark, index) => !mark.badge || !isCovered(mark, index));
}
