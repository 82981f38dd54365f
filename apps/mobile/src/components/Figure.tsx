import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text.tsx';

interface FigureProps extends Pick<TextProps, 'variant' | 'color' | 'align'> {
  value: string;
  unit?: string;
}

/** A big numeral with its small unit. */
export function Figure({ value, unit, variant = 'title', ...look }: FigureProps): ReactNode {
  return (
    <Text variant={variant} weight="bold" {...look}>
      {value}
      {!!unit && (
        <Text
          variant={variant === 'hero' ? 'body' : 'secondary'}
          color="muted"
          style={{ letterSpacing: 0 }}
        >
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}
