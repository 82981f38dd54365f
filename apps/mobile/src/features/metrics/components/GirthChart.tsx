import {
  dayNumber,
  formatSigned,
  type Girth,
  GIRTH_MEASURE,
  GIRTH_NAMES,
  GIRTHS,
  measureFigure,
  type PlainDate,
  shortDate,
} from '@stepwell/domain';
import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import {
  Card,
  ChartLabel,
  Column,
  Figure,
  Segments,
  Text,
  useWidth,
} from '../../../components/index.ts';
import type { Entry } from '../../../hooks/index.ts';
import { useColors } from '../../../theme/index.ts';
import type { Viewpoint } from '../types.ts';

const HEIGHT = 164;
const AXIS = 34;

interface Point {
  date: PlainDate;
  length: number;
}

function GirthLine({ points, today }: { points: Point[]; today: PlainDate }): ReactNode {
  const colors = useColors();
  const [width, measureProps] = useWidth();
  const [first = today, last = today] = extent(points, ({ date }) => date);
  const [shortest = 0, longest = 0] = extent(points, ({ length }) => length);
  const x = scaleLinear([dayNumber(first), dayNumber(last)], [AXIS + 6, width - 6]);
  const y = scaleLinear([shortest - 1, longest + 1], [HEIGHT - 26, 8]).nice(3);
  const dots = points.map(({ date, length }) => [x(dayNumber(date)), y(length)]);

  return (
    <View aria-hidden {...measureProps} style={{ height: HEIGHT }}>
      <Svg width={width} height={HEIGHT} style={{ position: 'absolute' }}>
        {y.ticks(3).map(tick => (
          <G key={tick}>
            <Line x1={AXIS} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.hairline} />
            <ChartLabel x={0} y={y(tick)} text={String(tick)} anchor="start" />
          </G>
        ))}
        <Polyline points={dots.join(' ')} fill="none" stroke={colors.bmi} strokeWidth={2.5} />
        {dots.map(([cx, cy], index) => (
          <Circle
            key={index}
            cx={cx}
            cy={cy}
            r={4}
            fill={colors.card}
            stroke={colors.bmi}
            strokeWidth={2.5}
          />
        ))}
        {first === last ? (
          <ChartLabel x={x(dayNumber(last))} y={HEIGHT - 8} text={shortDate(last, today)} />
        ) : (
          <>
            <ChartLabel x={AXIS} y={HEIGHT - 8} text={shortDate(first, today)} anchor="start" />
            <ChartLabel x={width} y={HEIGHT - 8} text={shortDate(last, today)} anchor="end" />
          </>
        )}
      </Svg>
    </View>
  );
}

export function GirthChart({
  entries,
  view,
}: {
  entries: Entry<'measurement'>[];
  view: Viewpoint;
}): ReactNode {
  const [chosen, setChosen] = useState<Girth>();
  const measured = GIRTHS.filter(each => entries.some(entry => entry[each]));
  const girth = measured.find(each => each === chosen) ?? measured[0] ?? 'waistCm';
  const measure = GIRTH_MEASURE[view.units];
  const points = entries.flatMap(({ date, [girth]: cm }) =>
    cm ? { date, cm, length: cm / measure.metricPerUnit } : [],
  );
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  return (
    <Card>
      <Column>
        <Text variant="overline" color="muted">
          {GIRTH_NAMES[girth]}
        </Text>
        <Figure variant="display" value={measureFigure(last.cm, measure)} unit={measure.unit} />
        <Text variant="secondary" color="muted">
          {first === last
            ? 'First measurement'
            : `${formatSigned(last.length - first.length)} ${measure.unit} since ${shortDate(first.date, view.today)}`}
        </Text>
      </Column>
      <GirthLine points={points} today={view.today} />
      {measured.length > 1 && (
        <Segments<Girth>
          label="Measurement"
          options={Object.fromEntries(measured.map(each => [each, GIRTH_NAMES[each]]))}
          value={girth}
          onChange={setChosen}
        />
      )}
    </Card>
  );
}
