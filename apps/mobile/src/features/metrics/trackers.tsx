import {
  activityName,
  countOf,
  formatWhole,
  GIRTH_MEASURE,
  GIRTH_NAMES,
  GIRTHS,
  measureFigure,
  measureText,
  metricWeek,
  roundTo,
  sleepOfDay,
  sleepText,
  stepsOfDay,
  type TimeSpan,
  totalActiveMinutes,
  totalWaterMl,
  wallClock,
  WATER_MEASURE,
} from '@stepwell/domain';
import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import { ActivitySheet } from './components/ActivitySheet.tsx';
import { GirthChart } from './components/GirthChart.tsx';
import { MeasurementSheet } from './components/MeasurementSheet.tsx';
import { SleepSheet } from './components/SleepSheet.tsx';
import { StepsSheet } from './components/StepsForms.tsx';
import { WaterSheet } from './components/WaterSheet.tsx';
import { WeekBars } from './components/WeekBars.tsx';
import type { Tracker } from './types.ts';

/** "23:10 – 06:30" */
export function bedtimes({ start, end }: TimeSpan, timeZone: string): string {
  return `${wallClock(start, timeZone).time} – ${wallClock(end, timeZone).time}`;
}

export const measurements: Tracker<'measurement'> = {
  type: 'measurement',
  title: 'Measurements',
  icon: Ruler,
  color: 'bmi',
  noun: 'measurements',
  action: 'Log measurements',
  invitation: 'Log your first measurement',
  hint: 'A tape can show change that the scale misses.',
  Sheet: MeasurementSheet,
  describe: (entry, { units }) => ({
    detail: GIRTHS.flatMap(girth =>
      entry[girth]
        ? `${GIRTH_NAMES[girth]} ${measureText(entry[girth], GIRTH_MEASURE[units])}`
        : [],
    ).join(' · '),
  }),
  chart: (entries, view) => <GirthChart entries={entries} view={view} />,
};

export const water: Tracker<'water'> = {
  type: 'water',
  title: 'Water',
  icon: Droplet,
  color: 'water',
  noun: 'drinks',
  action: 'Log water',
  invitation: 'Log your first glass',
  hint: 'Add a glass above, or enter any amount.',
  Sheet: WaterSheet,
  describe: ({ ml }, { units }) => ({ amount: measureText(ml, WATER_MEASURE[units]) }),
  chartDays: 7,
  chart: (entries, view) => (
    <WeekBars
      days={metricWeek(entries, totalWaterMl, view)}
      color="water"
      figureOf={ml => measureFigure(ml, WATER_MEASURE[view.units])}
      textOf={ml => measureText(ml, WATER_MEASURE[view.units])}
    />
  ),
};

export const sleep: Tracker<'sleep'> = {
  type: 'sleep',
  title: 'Sleep',
  icon: Moon,
  color: 'sleep',
  noun: 'nights',
  action: 'Log sleep',
  invitation: 'Log your first night',
  hint: 'Note when you fell asleep and when you woke up.',
  Sheet: SleepSheet,
  describe: (entry, { timeZone }) => ({
    amount: sleepText(entry.minutes),
    detail: bedtimes(entry, timeZone) + (entry.source === 'manual' ? '' : ' · Health store'),
  }),
  chartDays: 7,
  chart: (entries, view) => (
    <WeekBars
      days={metricWeek(entries, sleepOfDay, view)}
      color="sleep"
      figureOf={minutes => `${roundTo(minutes / 60, 1)} h`}
      textOf={sleepText}
    />
  ),
};

export const activity: Tracker<'activity'> = {
  type: 'activity',
  title: 'Activity',
  icon: Activity,
  color: 'calories',
  noun: 'activities',
  action: 'Log activity',
  invitation: 'Log your first activity',
  hint: 'A walk, a swim or a class all count.',
  Sheet: ActivitySheet,
  includes: ({ minutes }) => minutes > 0,
  describe: entry => ({ amount: `${entry.minutes} min`, detail: activityName(entry.activityType) }),
  chartDays: 7,
  chart: (entries, view) => (
    <WeekBars
      days={metricWeek(entries, totalActiveMinutes, view)}
      color="calories"
      summary="Total"
      figureOf={formatWhole}
      textOf={minutes => `${formatWhole(minutes)} min`}
    />
  ),
};

export const steps: Tracker<'activity'> = {
  type: 'activity',
  title: 'Steps',
  icon: Footprints,
  color: 'steps',
  noun: 'step counts',
  action: 'Log steps',
  invitation: 'Log your first steps',
  hint: 'You can add earlier days too.',
  Sheet: StepsSheet,
  includes: entry => entry.steps !== null,
  describe: entry => ({
    amount: countOf(entry.steps ?? 0, 'step'),
    detail: entry.source === 'manual' ? 'Entered by hand' : 'Health store',
  }),
  chartDays: 7,
  chart: (entries, view) => (
    <WeekBars
      days={metricWeek(entries, stepsOfDay, view)}
      color="steps"
      figureOf={count => (count < 10_000 ? formatWhole(count) : `${roundTo(count / 1000, 1)}k`)}
      textOf={formatWhole}
    />
  ),
};
