import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Icon, Row, Text } from '../../../components/index.ts';
import { useDoseReminder } from '../../reminders/hooks/useDoseReminder.ts';
import { useReminderPermission } from '../../reminders/hooks/useReminderPermission.ts';

/** Says "on" only where a reminder can really ring. */
export function ReminderState(): ReactNode {
  const { enabled } = useDoseReminder();
  const { permission } = useReminderPermission();
  if (!permission) return null;
  const isOn = enabled && (permission === 'granted' || permission === 'inexact');
  const off = permission === 'unsupported' ? 'No reminder here' : 'Reminder off';
  return (
    <Row gap="xs">
      <Icon icon={isOn ? Bell : BellOff} color="onHero" size={14} />
      <Text variant="caption" weight="medium" color="onHero">
        {isOn ? 'Reminder on' : off}
      </Text>
    </Row>
  );
}
