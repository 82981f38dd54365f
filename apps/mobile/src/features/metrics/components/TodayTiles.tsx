import {
  dayName,
  formatWhole,
  GIRTH_MEASURE,
  GIRTH_NAMES,
  GIRTHS,
  lastDays,
  measureFigure,
  measureText,
  type MetricType,
  metricWeek,
  sleepOfDay,
  stepsOfDay,
  totalActiveMinutes,
  totalWaterMl,
  WATER_MEASURE,
} from '@stepwell/domain';
import { greatest } from 'd3-array';
import type { ReactNode } from 'react';
import { Figure, ProgressBar, Row, Text, Tile } from '../../../components/index.ts';
import { useLogs, useToday } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useTodaysTargets } from '../hooks/useTodaysTargets.ts';
import { useNewest, useViewpoint } from '../hooks/useTracker.tsx';
import { activity, bedtimes, measurements, sleep, steps, water } from '../trackers.tsx';
import type { Tracker } from '../types.ts';
import { MiniBars } from './MiniBars.tsx';

interface TrackerTileProps<T extends MetricType> {
  tracker: Tracker<T>;
  /** Where the tracker's own is too long for a tile. */
  title?: string;
  small?: boolean;
  figure: ReactNode;
  caption: string;
  children?: ReactNode;
}

function TrackerTile<T extends MetricType>({
  tracker,
  title = tracker.title,
  small,
  figure,
  caption,
  children,
}: TrackerTileProps<T>): ReactNode {
  const { type, icon, color, invitation } = tracker;
  const navigator = useNavigator();
  const isEmpty = useNewest(tracker, 1).length === 0;
  const open = (): void =>
    title === steps.title
      ? navigator.navigate('Steps')
      : navigator.navigate('Metrics', { tab: type });
  return (
    <Tile {...{ title, icon, color, small }} invitation={isEmpty && invitation} onPress={open}>
      {figure}
      <Text variant="caption" color="muted">
        {caption}
      </Text>
      {children}
    </Tile>
  );
}

export function WaterTile(): ReactNode {
  const { today, units } = useViewpoint();
  const measure = WATER_MEASURE[units];
  const total = totalWaterMl(useLogs('water', lastDays(1, today)));
  const target = useTodaysTargets()?.waterTargetMl;
  return (
    <TrackerTile
      tracker={water}
      small
      figure={<Figure variant="subtitle" value={measureFigure(total, measure)} />}
      caption={target ? `of ${measureText(target, measure)}` : `${measure.unit} today`}
    >
      {!!target && <ProgressBar value={total} target={target} color="water" />}
    </TrackerTile>
  );
}

export function StepsTile(): ReactNode {
  const today = useToday();
  const total = stepsOfDay(useLogs('activity', lastDays(1, today)));
  const target = useTodaysTargets()?.stepTarget;
  return (
    <TrackerTile
      tracker={steps}
      small
      figure={<Figure variant="subtitle" value={formatWhole(total)} />}
      caption={target ? `of ${formatWhole(target)}` : 'today'}
    >
      {!!target && <ProgressBar value={total} target={target} color="steps" />}
    </TrackerTile>
  );
}

export function SleepTile(): ReactNode {
  const view = useViewpoint();
  const week = metricWeek(useLogs('sleep', lastDays(7, view.today)), sleepOfDay, view);
  const sleeps = useLogs('sleep', lastDays(1, view.today));
  const night = greatest(sleeps, ({ minutes }) => minutes);
  const total = sleepOfDay(sleeps);
  const figure = night ? (
    <Row wrap gap="xxs">
      <Figure variant="subtitle" value={String(Math.floor(total / 60))} unit="h" />
      <Figure variant="subtitle" value={String(total % 60)} unit="min" />
    </Row>
  ) : (
    <Figure variant="subtitle" value="–" color="muted" />
  );
  return (
    <TrackerTile
      tracker={sleep}
      small
      figure={figure}
      caption={night ? bedtimes(night, view.timeZone) : 'Log last night'}
    >
      <MiniBars days={week} color="sleep" />
    </TrackerTile>
  );
}

export function MeasurementsTile(): ReactNode {
  const { today, units } = useViewpoint();
  const measure = GIRTH_MEASURE[units];
  const [latest] = useNewest(measurements, 1);
  const [first, second] = GIRTHS.flatMap(girth =>
    latest?.[girth] ? { name: GIRTH_NAMES[girth], cm: latest[girth] } : [],
  );
  return (
    <TrackerTile
      tracker={measurements}
      title="Body"
      figure={
        first && (
          <Figure variant="subtitle" value={measureFigure(first.cm, measure)} unit={measure.unit} />
        )
      }
      caption={latest && first ? `${first.name} · ${dayName(latest.date, today)}` : ''}
    >
      {second && (
        <Text
          variant="caption"
          weight="medium"
        >{`${second.name} ${measureText(second.cm, measure)}`}</Text>
      )}
    </TrackerTile>
  );
}

export function ActivityTile(): ReactNode {
  const view = useViewpoint();
  const week = metricWeek(useLogs('activity', lastDays(7, view.today)), totalActiveMinutes, view);
  return (
    <TrackerTile
      tracker={activity}
      figure={<Figure variant="subtitle" value={formatWhole(week.at(-1)?.total ?? 0)} unit="min" />}
      caption="Active today"
    >
      <MiniBars days={week} color="calories" />
    </TrackerTile>
  );
}
