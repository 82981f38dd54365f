import { dayNumber, type WeighIn } from '@stepwell/domain';
import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useWidth } from '../../../components/index.ts';
import { useColors } from '../../../theme/index.ts';

const HEIGHT = 44;
const MARGIN = 6;

export function Sparkline({ trend }: { trend: WeighIn[] }): ReactNode {
  const colors = useColors();
  const [width, measureProps] = useWidth();
  const [firstDay = 0, lastDay = 0] = extent(trend, ({ date }) => dayNumber(date));
  const [lowest = 0, highest = 0] = extent(trend, ({ weightKg }) => weightKg);
  const x = scaleLinear([firstDay, lastDay], [1, width - MARGIN]);
  // At least a kilogram tall, or a level month would look like a steep one.
  const y = scaleLinear([lowest, Math.max(highest, lowest + 1)], [HEIGHT - MARGIN, MARGIN]);
  const points = trend.map(({ date, weightKg }): [number, number] => [
    x(dayNumber(date)),
    y(weightKg),
  ]);
  const [endX, endY] = points.at(-1) ?? [];

  return (
    <View aria-hidden {...measureProps} style={{ height: HEIGHT }}>
      <Svg width={width} height={HEIGHT} style={{ position: 'absolute' }}>
        <Defs>
          <LinearGradient id="under-trend" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.weight} stopOpacity={0.2} />
            <Stop offset="1" stopColor={colors.weight} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={area().y0(HEIGHT).curve(curveMonotoneX)(points) ?? ''} fill="url(#under-trend)" />
        <Path
          d={line().curve(curveMonotoneX)(points) ?? ''}
          fill="none"
          stroke={colors.weight}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle
          cx={endX}
          cy={endY}
          r={3.5}
          fill={colors.card}
          stroke={colors.weight}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
