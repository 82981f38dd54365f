import CircleUser from 'lucide-react-native/icons/circle-user';
import type { Feature } from '../../navigation/index.ts';
import { SettingsScreen } from './screens/SettingsScreen.tsx';
import { StaffAccountScreen } from './screens/StaffAccountScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Account: undefined;
  }
  interface ScreenParams {
    Settings: undefined;
  }
}

export const account: Feature = {
  tabs: [
    {
      name: 'Account',
      path: 'account',
      title: 'Account',
      icon: CircleUser,
      roles: ['doctor', 'coach', 'support', 'admin'],
      component: StaffAccountScreen,
    },
  ],
  screens: [
    {
      name: 'Settings',
      path: 'settings',
      title: 'Settings',
      roles: ['member'],
      component: SettingsScreen,
    },
  ],
  onLeave: ({ files }) => files.clear(),
};
