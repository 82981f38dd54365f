import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';
import { type ColorName, font, typeScale, useColors } from '../../theme/index.ts';

interface ChartLabelProps {
  x: number;
  /** The middle of the text. */
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  /** A coloured label is also bolder. */
  color?: ColorName;
}

export function ChartLabel({ x, y, text, anchor = 'middle', color }: ChartLabelProps): ReactNode {
  const fill = useColors()[color ?? 'muted'];
  return (
    <Text
      x={x}
      y={y + 4}
      textAnchor={anchor}
      fill={fill}
      fontSize={typeScale.tiny.fontSize}
      fontFamily={color ? font.semibold : font.regular}
    >
      {text}
    </Text>
  );
}
