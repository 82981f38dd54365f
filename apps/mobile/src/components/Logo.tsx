import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Polyline, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme/index.ts';

export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  const ground = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Defs>
        <LinearGradient id={ground} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.brand} />
          <Stop offset="1" stopColor={colors.brandDeep} />
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={24} fill={`url(#${ground})`} />
      <Polyline
        points="21,30 39,30 39,48 57,48 57,66 75,66"
        fill="none"
        stroke={colors.onHero}
        strokeWidth={10}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={69} cy={31} r={6.5} fill={colors.brandPale} />
    </Svg>
  );
}
