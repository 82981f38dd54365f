import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { type ColorName, font, MAX_FONT_SCALE, typeScale, useColors } from '../theme/index.ts';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  weight?: keyof typeof font;
  align?: TextStyle['textAlign'];
  /** Takes the free width of its row, and wraps there. */
  grow?: boolean;
}

export function Text({
  variant = 'row',
  color = 'text',
  weight,
  align,
  grow,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE.body}
      style={[
        typeScale[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        weight && { fontFamily: font[weight] },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
