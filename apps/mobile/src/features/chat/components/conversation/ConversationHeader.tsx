import type { ReactNode } from 'react';
import { BackButton, Column, type HeaderProps, Row, Text } from '../../../../components/index.ts';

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
        <Text variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}
