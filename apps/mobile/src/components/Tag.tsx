import type { ReactNode } from 'react';
import { MAX_FONT_SCALE, radius, space, type Tone, useColors } from '../theme/index.ts';
import { type Glyph, Icon } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';

interface TagProps {
  text: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Tag({ text, tone = 'muted', icon }: TagProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row
      gap="xs"
      style={{
        backgroundColor,
        borderRadius: radius.input,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        maxWidth: '100%',
      }}
    >
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text variant="caption" weight="semibold" color={tone}>
        {text}
      </Text>
    </Row>
  );
}

/** A count of unread or waiting things. Zero shows nothing. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const backgroundColor = useColors().button;
  if (count === 0) return null;
  return (
    <Row
      justify="center"
      style={{
        backgroundColor,
        borderRadius: radius.round,
        minWidth: 20,
        minHeight: 20,
        paddingHorizontal: space.xs,
      }}
    >
      <Text
        variant="tiny"
        weight="bold"
        color="onButton"
        maxFontSizeMultiplier={MAX_FONT_SCALE.large}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </Row>
  );
}
