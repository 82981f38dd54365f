import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { useOnline } from '../hooks/index.ts';
import { Button } from './Button.tsx';

/** For an action that needs the server. Offline it is disabled, and says why. */
export function OnlineButton(button: ComponentProps<typeof Button>): ReactNode {
  const offline = { text: 'You’re offline', label: undefined, icon: WifiOff, disabled: true };
  return <Button {...button} {...(!useOnline() && offline)} />;
}
