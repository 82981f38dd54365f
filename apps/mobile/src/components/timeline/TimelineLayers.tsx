import { daysBetween, formatDate, weightText } from '@stepwell/domain';
import { curveMonotoneX, line } from 'd3-shape';
import { Fragment, type ReactNode } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/index.ts';
import { ChartLabel } from '../charts/ChartLabel.tsx';
import { MarkShape } from './MarkShape.tsx';
import {
  dropCoveredBadges,
  LANE_HEIGHT,
  thinned,
  type Timeline,
  type TimelineLayout,
} from './timelineLayout.ts';

interface LayerProps {
  timeline: Timeline;
  layout: TimelineLayout;
}

const MAX_DAYS_WITHOUT_YEAR = 300;
const MARK_WIDTH = 18;

export function StepBands({
  timeline: { steps, range },
  layout: { x, left, right, plotBottom },
}: LayerProps): ReactNode {
  const { brand } = useColors();
  const mostMg = Math.max(...steps.map(({ doseMg }) => doseMg));
  return steps.map(({ from, until, doseMg }, index) => {
    const start = from <= range.from ? left : x(from) + 1;
    const width = (until ? x(until) - 1 : right) - start;
    if (width <= 0) return null;
    return (
      <Fragment key={index}>
        <Rect
          x={start}
          width={width}
          height={plotBottom}
          rx={Math.min(6, width / 2)}
          fill={brand}
          opacity={0.04 + (0.11 * doseMg) / mostMg}
        />
        {width > 26 && (
          <ChartLabel
            x={start + width / 2}
            y={14}
            text={width > 50 ? `${doseMg} mg` : String(doseMg)}
            color="accent"
          />
        )}
      </Fragment>
    );
  });
}

export function Axes({ timeline: { range }, layout }: LayerProps): ReactNode {
  const { hairline } = useColors();
  const { x, left, right, height, weightTicks, dateTicks } = layout;
  const datePattern =
    daysBetween(range.from, range.to) > MAX_DAYS_WITHOUT_YEAR ? 'MMM yyyy' : 'd MMM';
  return (
    <>
      {weightTicks.map(({ y, text }) => (
        <Fragment key={text}>
          <Line x1={left} x2={right} y1={y} y2={y} stroke={hairline} />
          <ChartLabel x={left - 7} y={y} text={text} anchor="end" />
        </Fragment>
      ))}
      {dateTicks.map(date => (
        <ChartLabel
          key={date}
          x={date === range.to ? right : x(date)}
          y={height - 8}
          text={formatDate(date, datePattern)}
          anchor={date === range.to ? 'end' : 'middle'}
        />
      ))}
    </>
  );
}

export function WeightLines({
  timeline: { weights, trend, goalKg, units },
  layout,
}: LayerProps): ReactNode {
  const colors = useColors();
  const { x, y, left, right } = layout;
  const pointsOf = (entries: typeof weights): [number, number][] =>
    thinned(entries, layout, 1.5).map(({ date, weightKg }) => [x(date), y(weightKg)]);
  const daily = pointsOf(weights);
  const [lastX, lastY] = daily.at(-1) ?? [];
  return (
    <>
      <Line
        x1={left}
        x2={right}
        y1={y(goalKg)}
        y2={y(goalKg)}
        stroke={colors.success}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
      <ChartLabel
        x={left + 8}
        y={y(goalKg) - 10}
        text={`Goal ${weightText(goalKg, units)}`}
        anchor="start"
        color="success"
      />
      {daily.length > 0 && (
        <>
          {/* One path of round-capped dots, in place of a view for each entry. */}
          <Path
            d={daily.map(point => `M${point.join(' ')}h.01`).join('')}
            stroke={colors.weight}
            strokeWidth={4}
            strokeLinecap="round"
            opacity={0.55}
          />
          <Path
            d={line().curve(curveMonotoneX)(pointsOf(trend)) ?? ''}
            fill="none"
            stroke={colors.weight}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          <Circle
            cx={lastX}
            cy={lastY}
            r={4.5}
            fill={colors.card}
            stroke={colors.weight}
            strokeWidth={2.5}
          />
        </>
      )}
    </>
  );
}

export function Lanes({ layout }: Pick<LayerProps, 'layout'>): ReactNode {
  const { hairline } = useColors();
  const { x, left, right, roomy, lanes } = layout;
  return lanes.map(({ name, middle, marks }) => {
    const scale = Math.min(1, Math.max(0.55, (right - left) / marks.length / MARK_WIDTH));
    const bottom = middle + LANE_HEIGHT / 2;
    return (
      <Fragment key={name}>
        {roomy && <ChartLabel x={0} y={middle} text={name} anchor="start" />}
        <Line x1={roomy ? 0 : left} x2={right} y1={bottom} y2={bottom} stroke={hairline} />
        {thinned(dropCoveredBadges(marks, layout), layout, 6, ({ kind }) => kind).map(
          ({ kind, date, badge }) => (
            <MarkShape
              key={kind + date}
              kind={kind}
              badge={badge}
              x={x(date)}
              y={middle}
              scale={scale}
            />
          ),
        )}
      </Fragment>
    );
  });
}
