import { initials } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { type Tone, useColors } from '../theme/index.ts';
import { Column } from './Layout.tsx';
import { Text } from './Text.tsx';

export function Avatar({
  name,
  tone = 'accent',
  size = 44,
}: {
  name: string;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Text
        variant={size < 40 ? 'caption' : 'row'}
        weight="semibold"
        color={tone}
        allowFontScaling={false}
      >
        {initials(name)}
      </Text>
    </Column>
  );
}
