import type { ReactNode } from 'react';
import { Text } from '../../../components/index.ts';

export function CardTitle({ text }: { text: string }): ReactNode {
  return (
    <Text variant="overline" color="muted" role="heading" aria-level={2}>
      {text}
    </Text>
  );
}
