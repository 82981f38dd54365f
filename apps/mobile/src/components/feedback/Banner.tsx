import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { radius, space, type Tone, useColors, useIsTextLarge } from '../../theme/index.ts';
import { type Glyph, Icon } from '../Icon.tsx';
import { Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';

interface BannerProps {
  /** The bold opening words. */
  title?: string;
  text: string;
  tone?: Tone;
  icon?: Glyph;
  action?: ReactNode;
}

export function Banner({
  title,
  text,
  tone = 'warning',
  icon = CircleAlert,
  action,
}: BannerProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  const isStacked = useIsTextLarge();
  return (
    <Row
      wrap={isStacked}
      role={tone === 'danger' ? 'alert' : 'status'}
      style={{ backgroundColor, borderRadius: radius.input, paddingHorizontal: space.md }}
    >
      <Icon icon={icon} color={tone} size={18} />
      <Text
        variant="secondary"
        color={tone}
        style={{ flexGrow: 1, flexBasis: isStacked ? '80%' : 0, paddingVertical: space.md }}
      >
        {!!title && <Text variant="secondary" weight="semibold" color={tone}>{`${title} `}</Text>}
        {text}
      </Text>
      {action}
    </Row>
  );
}

/** Shows nothing while there is no failure. */
export function FailureBanner({ message }: { message?: string }): ReactNode {
  return message ? <Banner tone="danger" text={message} /> : null;
}
