import type { MetricDay } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../components/index.ts';
import { type ColorName, useColors } from '../../../theme/index.ts';

const [SHORTEST, TALLEST] = [2, 12];

/** A week at a glance, on a tile. */
export function MiniBars({ days, color }: { days: MetricDay[]; color: ColorName }): ReactNode {
  const backgroundColor = useColors()[color];
  const most = Math.max(1, ...days.map(({ total }) => total));
  return (
    <Row aria-hidden gap="xs" align="flex-end" style={{ height: TALLEST }}>
      {days.map(({ date, total }, index) => (
        <View
          key={date}
          style={{
            flex: 1,
            height: Math.max(SHORTEST, (total / most) * TALLEST),
            borderRadius: 3,
            backgroundColor,
            opacity: index === days.length - 1 ? 1 : 0.35,
          }}
        />
      ))}
    </Row>
  );
}
