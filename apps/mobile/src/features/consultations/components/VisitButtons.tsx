import { numberInLink } from '@stepwell/domain';
import type { ComponentProps, ReactNode } from 'react';
import { Button, openLink, Text } from '../../../components/index.ts';
import { MODE_ICONS } from './modeIcons.ts';

type ButtonProps = ComponentProps<typeof Button>;

export function JoinButton({
  link,
  ...size
}: { link: string } & Pick<ButtonProps, 'small' | 'grow'>): ReactNode {
  const isCall = !!numberInLink(link);
  return (
    <Button
      {...size}
      text={isCall ? 'Call' : 'Open link'}
      icon={MODE_ICONS[isCall ? 'phone' : 'video']}
      onPress={() => void openLink(link)}
    />
  );
}

/** The link in writing, to check or to use on another device. */
export function LinkText({ link }: { link: string }): ReactNode {
  return (
    <Text variant="caption" color="muted" align="center" numberOfLines={2} selectable>
      {numberInLink(link) ?? link}
    </Text>
  );
}
