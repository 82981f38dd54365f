import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { MAX_FONT_SCALE, size, space } from '../../theme/index.ts';
import { IconButton } from '../Button.tsx';
import { Column, Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';

const HEADER_TEXT = { numberOfLines: 2, maxFontSizeMultiplier: MAX_FONT_SCALE.large };

export interface HeaderProps {
  title: string;
  /** Above a tab's large title, or below the small title of a screen with a Back button. */
  caption?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  return <IconButton icon={ChevronLeft} label="Back" onPress={onPress} />;
}

export function ScreenHeader({ title, caption, actions, onBack }: HeaderProps): ReactNode {
  if (!onBack) {
    return (
      <Row>
        <Column grow style={{ paddingLeft: space.xs }}>
          {!!caption && (
            <Text variant="overline" color="muted" {...HEADER_TEXT}>
              {caption}
            </Text>
          )}
          <Text variant="title" role="heading" {...HEADER_TEXT}>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
    );
  }
  return (
    <Row>
      <BackButton onPress={onBack} />
      <Column grow>
        <Text variant="heading" role="heading" align="center" {...HEADER_TEXT}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" color="muted" align="center" {...HEADER_TEXT}>
            {caption}
          </Text>
        )}
      </Column>
      <Row style={{ minWidth: size.touch }}>{actions}</Row>
    </Row>
  );
}
