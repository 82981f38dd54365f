import type { Feature } from '../../navigation/index.ts';
import { DeniedBanner } from './components/PermissionBanner.tsx';
import { ReminderKeeper } from './components/ReminderKeeper.tsx';
import { RemindersRow } from './components/RemindersRow.tsx';
import { RemindersScreen } from './screens/RemindersScreen.tsx';
import { clearReminders } from './service/reconcile.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Reminders: undefined;
  }
}

export const reminders: Feature = {
  screens: [
    {
      name: 'Reminders',
      path: 'settings/reminders',
      title: 'Reminders',
      roles: ['member'],
      component: RemindersScreen,
    },
  ],
  slots: {
    memberOverlay: [ReminderKeeper],
    todayNotices: [DeniedBanner],
    settingsRows: [RemindersRow],
  },
  onLeave: ({ notifier }) => clearReminders(notifier),
};
