import {
  dateOfDayNumber,
  dayNumber,
  doseSteps,
  doseText,
  formatDate,
  fromKg,
  hasSymptom,
  type PlainDate,
  WEIGHT_UNIT,
} from '@stepwell/domain';
import { extent, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { CareRecord } from '../careRecords.ts';
import { CONTENT_WIDTH, drawHeading, INK, inType, MARGIN, type Pdf } from './paper.ts';

const LEFT = MARGIN + 62;
const RIGHT = MARGIN + CONTENT_WIDTH;
const PLOT_HEIGHT = 130;
const LINE_HEIGHT = 12;
const FEWEST_DAYS = 28;
const DATE_LABELS = 5;
const ONE_LINE = { lineBreak: false, baseline: 'middle' } as const;

interface Plot {
  pdf: Pdf;
  top: number;
  x: (date: PlainDate) => number;
}

function drawDoseSteps({ pdf, top, x }: Plot, { prescriptions, moment }: CareRecord): void {
  doseSteps(prescriptions, moment.now).forEach((step, index) => {
    const [left, width] = [x(step.from), x(step.until ?? moment.today) - x(step.from)];
    pdf.rect(left, top, width, PLOT_HEIGHT).fill(index % 2 ? INK.accentWash : INK.accentTint);
    inType(pdf, 'caption').fillColor(INK.accent);
    const label = [doseText(step), `${step.doseMg} mg`, `${step.doseMg}`].find(
      text => pdf.widthOfString(text) + 4 < width,
    );
    if (label) pdf.text(label, left + 3, top + 8, ONE_LINE);
  });
}

function drawWeights(
  { pdf, top, x }: Plot,
  { profile, weights }: CareRecord,
  firstDate: PlainDate,
): void {
  const { units } = profile;
  const points = weights
    .filter(({ date }) => date >= firstDate)
    .map(({ date, weightKg }) => ({ date, weight: fromKg(weightKg, units) }));
  const [least = fromKg(profile.startWeightKg, units), most = least] = extent(
    points,
    ({ weight }) => weight,
  );
  const y = scaleLinear([least - 1, most + 1], [top + PLOT_HEIGHT - 6, top + 18]).nice(4);

  for (const tick of y.ticks(4)) {
    pdf.moveTo(LEFT, y(tick)).lineTo(RIGHT, y(tick)).lineWidth(0.5).stroke(INK.hairline);
    inType(pdf, 'caption').text(`${tick} ${WEIGHT_UNIT[units]}`, MARGIN, y(tick), ONE_LINE);
  }
  const line = points.map(
    ({ date, weight }, index) => `${index ? 'L' : 'M'}${x(date)} ${y(weight)}`,
  );
  if (line.length > 1) pdf.path(line.join(' ')).lineWidth(0.8).lineJoin('round').stroke(INK.accent);
  for (const { date, weight } of points) pdf.circle(x(date), y(weight), 1.3).fill(INK.accent);
}

/** Each kind of event has a named lane, so that the chart also reads in black and white. */
function drawLanes({ pdf, top, x }: Plot, { profile, doses, symptoms }: CareRecord): number {
  const dueDates = (...statuses: string[]): PlainDate[] =>
    doses.filter(({ status }) => statuses.includes(status)).map(({ dueDate }) => dueDate);
  const lanes = [
    { name: 'Dose taken', color: INK.accent, dates: dueDates('taken') },
    { name: 'Skipped, missed', color: INK.danger, dates: dueDates('skipped', 'missed') },
    {
      name: 'Side effect',
      color: INK.warning,
      dates: symptoms.filter(hasSymptom).map(({ date }) => date),
    },
  ];
  let y = top + PLOT_HEIGHT;
  for (const { name, color, dates } of lanes) {
    y += LINE_HEIGHT;
    inType(pdf, 'caption').text(name, MARGIN, y, ONE_LINE);
    for (const date of new Set(dates.filter(day => day >= profile.joinedOn)))
      pdf.circle(x(date), y, 2).fill(color);
  }
  return y;
}

/** From joining until today: weight over the dose steps, with doses and side effects beneath. */
export function drawTimeline(pdf: Pdf, record: CareRecord): void {
  drawHeading(pdf, 'Timeline');
  const last = dayNumber(record.moment.today);
  const first = Math.min(dayNumber(record.profile.joinedOn), last - FEWEST_DAYS);
  const scale = scaleLinear([first, last], [LEFT, RIGHT]).clamp(true);
  const plot = { pdf, top: pdf.y, x: (date: PlainDate) => scale(dayNumber(date)) };

  drawDoseSteps(plot, record);
  drawWeights(plot, record, dateOfDayNumber(first));
  const axis = drawLanes(plot, record) + 8;
  pdf.moveTo(LEFT, axis).lineTo(RIGHT, axis).lineWidth(0.5).stroke(INK.muted);
  for (const day of range(first, last, Math.ceil((last - first) / DATE_LABELS))) {
    pdf
      .moveTo(scale(day), axis)
      .lineTo(scale(day), axis + LINE_HEIGHT)
      .stroke(INK.muted);
    inType(pdf, 'caption').text(
      formatDate(dateOfDayNumber(day)),
      scale(day) + 3,
      axis + 8,
      ONE_LINE,
    );
  }
  pdf.y = axis + LINE_HEIGHT;
}
