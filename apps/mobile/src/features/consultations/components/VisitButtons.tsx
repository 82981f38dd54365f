import { numberInLink } from '@stepwell/domain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { Button, openLink, Text } from '../../../components/index.ts';
import { useOnline } from '../../../hooks/index.ts';
import { MODE_ICONS } from './modeIcons.ts';

type ButtonProps = ComponentProps<typeof Button>;

/** Without the server it is disabled, and says why. */
export function BookingButton(button: ButtonProps): ReactNode {
  const offline = { text: 'You’re offline', label: undefined, icon: WifiOff, disabled: true };
  return <Button {...button} {...(!useOnline() && offline)} />;
}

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
