import type { ReactNode } from 'react';
import { BackButton, Column, type HeaderProps, Row, Text } from '../../../../components/index.ts';
import { MAX_FONT_SCALE } from '../../../../theme/index.ts';

interface ConversationHeaderProps extends HeaderProps {
  avatar: ReactNode;
}

export function ConversationHeader({
  avatar,
  title,
  caption,
  actions,
  onBack,
}: ConversationHeaderProps): ReactNode {
  return (
    <Row>
      {onBack && <BackButton onPress={onBack} />}
      {avatar}
      <Column grow>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.large}
        >
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.large}>
            {caption}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}
