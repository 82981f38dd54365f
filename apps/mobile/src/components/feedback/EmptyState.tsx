import type { ReactNode } from 'react';
import { type ColorName, space } from '../../theme/index.ts';
import { type Glyph, IconDisc } from '../Icon.tsx';
import { Column } from '../Layout.tsx';
import { Text } from '../Text.tsx';

interface EmptyStateProps {
  icon: Glyph;
  color?: ColorName;
  title: string;
  /** What to do next. */
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, text, children }: EmptyStateProps): ReactNode {
  return (
    <Column
      align="center"
      gap="md"
      style={{ paddingVertical: space.xl, paddingHorizontal: space.lg }}
    >
      <IconDisc icon={icon} color={color} size={56} />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {text}
        </Text>
      </Column>
      {children}
    </Column>
  );
}
