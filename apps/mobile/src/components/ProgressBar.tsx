import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, radius, useColors } from '../theme/index.ts';

/** Always sits beside its number, so it is hidden from screen readers. */
export function ProgressBar({
  value,
  target,
  color,
}: {
  value: number;
  target: number;
  color: ColorName;
}): ReactNode {
  const colors = useColors();
  const percent = target > 0 ? Math.min(100, (value / target) * 100) : 0;
  return (
    <View aria-hidden style={{ borderRadius: radius.round, backgroundColor: colors.fill }}>
      <View
        style={{
          width: `${percent}%`,
          height: 6,
          borderRadius: radius.round,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}
