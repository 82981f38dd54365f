import { formatDate, type MetricDay } from '@stepwell/domain';
import { mean, sum } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { Card, ChartLabel, Row, Text, useWidth } from '../../../components/index.ts';
import { type ColorName, useColors } from '../../../theme/index.ts';

const BAR = { width: 22, rx: 11 };
const TOP = 22;
const TALLEST = 124;
const HEIGHT = TOP + TALLEST + 24;

interface WeekBarsProps {
  /** Ends with today. */
  days: MetricDay[];
  color: ColorName;
  /** The average leaves out days with nothing logged. */
  summary?: 'Average' | 'Total';
  /** Short enough to stand over a bar. */
  figureOf: (total: number) => string;
  textOf: (total: number) => string;
}

export function WeekBars({
  days,
  color,
  summary = 'Average',
  figureOf,
  textOf,
}: WeekBarsProps): ReactNode {
  const colors = useColors();
  const [width, measureProps] = useWidth();
  const logged = days.map(({ total }) => total).filter(Boolean);
  const overall = summary === 'Total' ? sum(logged) : mean(logged);
  const spoken = days.map(({ date, total }) => `${formatDate(date, 'EEEE')} ${textOf(total)}`);

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="heading">Last 7 days</Text>
        <Text variant="secondary" color="muted">
          {overall ? `${summary} ` : 'Nothing logged'}
          {!!overall && (
            <Text variant="secondary" weight="semibold">
              {textOf(Math.round(overall))}
            </Text>
          )}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={spoken.join(', ')}
        {...measureProps}
        style={{ height: HEIGHT }}
      >
        <Svg width={width} height={HEIGHT} style={{ position: 'absolute' }}>
          {days.map(({ date, total }, index) => {
            const isToday = index === days.length - 1;
            const x = ((index + 0.5) * width) / days.length;
            const height = total && Math.max(BAR.width, (total / Math.max(...logged)) * TALLEST);
            return (
              <G key={date}>
                <ChartLabel
                  x={x}
                  y={8}
                  text={figureOf(total)}
                  color={isToday ? 'text' : undefined}
                />
                <Rect {...BAR} x={x - BAR.rx} y={TOP} height={TALLEST} fill={colors.fill} />
                <Rect
                  {...BAR}
                  x={x - BAR.rx}
                  y={TOP + TALLEST - height}
                  height={height}
                  fill={colors[isToday ? 'brand' : color]}
                />
                <ChartLabel
                  x={x}
                  y={HEIGHT - 8}
                  text={isToday ? 'Today' : formatDate(date, 'EEE')}
                  color={isToday ? 'accent' : undefined}
                />
              </G>
            );
          })}
        </Svg>
      </View>
    </Card>
  );
}
