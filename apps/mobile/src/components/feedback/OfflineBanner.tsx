import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useOnline, useSession } from '../../hooks/index.ts';
import { Banner } from './Banner.tsx';

export function OfflineBanner(): ReactNode {
  const { member } = useSession();
  if (useOnline()) return null;
  return (
    <Banner
      icon={WifiOff}
      title="You’re offline."
      text={member ? 'Logs are saved on this device.' : 'What you see may be out of date.'}
    />
  );
}
