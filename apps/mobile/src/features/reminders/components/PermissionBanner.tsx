import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Banner, LinkButton } from '../../../components/index.ts';
import { useReminderPermission } from '../hooks/useReminderPermission.ts';

export function DeniedBanner(): ReactNode {
  const { permission, change } = useReminderPermission();
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon={BellOff}
      title="Reminders won’t appear."
      text="Notifications are turned off for Stepwell."
      action={
        <LinkButton text="Turn on" label="Turn on notifications" onPress={() => void change()} />
      }
    />
  );
}

/** Says whatever keeps reminders from ringing on time on this device. */
export function PermissionBanner(): ReactNode {
  const { permission, change } = useReminderPermission();
  if (permission === 'unsupported') {
    return (
      <Banner
        tone="muted"
        icon={BellOff}
        text="A browser cannot remind you when it is closed. Your reminders appear in the phone app."
      />
    );
  }
  if (permission !== 'inexact') return <DeniedBanner />;
  return (
    <Banner
      icon={Clock}
      text="Reminders may come an hour late until you allow alarms."
      action={<LinkButton text="Allow" label="Allow alarms" onPress={() => void change()} />}
    />
  );
}
