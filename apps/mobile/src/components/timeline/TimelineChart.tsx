import type { PlainDate } from '@stepwell/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useColors } from '../../theme/index.ts';
import { useWidth } from '../charts/useWidth.ts';
import { Column } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { Axes, Lanes, StepBands, WeightLines } from './TimelineLayers.tsx';
import { layOut, type Timeline } from './timelineLayout.ts';
import { TimelineLegend } from './TimelineLegend.tsx';
import { readOutOf, snapped, summaryOf } from './timelineWords.ts';

export type { Timeline };

/** Weight over dose steps, with lanes of marks below. Touching it reads out a day. */
export function TimelineChart({ timeline }: { timeline: Timeline }): ReactNode {
  const { accent } = useColors();
  const [width, measureProps] = useWidth();
  const [touched, setTouched] = useState<PlainDate>();
  const layout = useMemo(() => layOut(timeline, width), [timeline, width]);
  // Kept, so that a moving finger redraws only its line.
  const drawing = useMemo(
    () => (
      <>
        <StepBands timeline={timeline} layout={layout} />
        <Axes timeline={timeline} layout={layout} />
        <WeightLines timeline={timeline} layout={layout} />
        <Lanes layout={layout} />
      </>
    ),
    [timeline, layout],
  );
  const date = touched && snapped(timeline, touched);
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouched(layout.dateAt(nativeEvent.locationX));

  return (
    <Column gap="sm">
      <Text
        variant="caption"
        weight={date ? 'semibold' : 'regular'}
        color={date ? 'text' : 'muted'}
        aria-live="polite"
      >
        {date ? readOutOf(timeline, date) : 'Touch the chart to read a day.'}
      </Text>
      <View
        accessible
        role="img"
        aria-label={summaryOf(timeline)}
        {...measureProps}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={{ height: layout.height }}
      >
        {width > 0 && (
          <Svg
            width={width}
            height={layout.height}
            style={{ position: 'absolute', pointerEvents: 'none' }}
          >
            {drawing}
            {date && (
              <Line
                x1={layout.x(date)}
                x2={layout.x(date)}
                y1={24}
                y2={layout.plotBottom}
                stroke={accent}
                strokeDasharray="2 3"
              />
            )}
          </Svg>
        )}
      </View>
      <TimelineLegend timeline={timeline} />
    </Column>
  );
}
