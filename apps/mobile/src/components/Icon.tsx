import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, pale, useColors } from '../theme/index.ts';

export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: ColorName;
  size?: number;
}

// Memoized, because an SVG is several components and nearly every row has one.
export const Icon = memo(function Icon({
  icon: Drawing,
  color = 'text',
  size = 20,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} strokeWidth={2} />
    </View>
  );
});

export function IconDisc({ icon, color = 'brand', size = 42 }: IconProps): ReactNode {
  const backgroundColor = pale(useColors()[color]);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}
