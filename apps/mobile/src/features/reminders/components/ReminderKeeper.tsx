import { type ReactNode, useEffect } from 'react';
import { usePorts } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useKeptReminders } from '../hooks/useKeptReminders.ts';

const TAB_OPENED = {
  dose: 'Treatment',
  weigh_in: 'Weight',
  closing: 'Today',
} as const;

/** Draws nothing. It keeps the reminders set, and opens the screen that a tapped one is about. */
export function ReminderKeeper(): ReactNode {
  const { notifier } = usePorts();
  const navigator = useNavigator();
  useKeptReminders();
  useEffect(
    () =>
      notifier.onTap(kind => {
        if (kind === 'visit') navigator.navigate('Consultations');
        else if (kind === 'water') navigator.navigate('Metrics', { tab: 'water' });
        else navigator.navigate('Tabs', { screen: TAB_OPENED[kind] }, { pop: true });
      }),
    [notifier, navigator],
  );
  return null;
}
