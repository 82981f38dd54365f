import CircleUser from 'lucide-react-native/icons/circle-user';
import type { Feature } from '../../navigation/index.ts';
import { EditProfileScreen } from '../profile/screens/EditProfileScreen.tsx';
import { RecordSummaryRow } from './components/SummaryRow.tsx';
import { OpeningsScreen } from './screens/OpeningsScreen.tsx';
import { SettingsScreen } from './screens/SettingsScreen.tsx';
import { StaffAccountScreen } from './screens/StaffAccountScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Account: undefined;
  }
  interface ScreenParams {
    Settings: undefined;
    EditProfile: undefined;
    Openings: undefined;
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
    {
      name: 'EditProfile',
      path: 'settings/profile',
      title: 'Your profile',
      roles: ['member'],
      component: EditProfileScreen,
    },
    {
      name: 'Openings',
      path: 'settings/openings',
      title: 'Who opened my record',
      roles: ['member'],
      component: OpeningsScreen,
    },
  ],
  slots: { recordRows: [RecordSummaryRow] },
  onLeave: ({ files }) => files.clear(),
};
