import Sun from 'lucide-react-native/icons/sun';
import type { Feature } from '../../navigation/index.ts';
import { TodayScreen } from './screens/TodayScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Today: undefined;
  }
}

export const today: Feature = {
  tabs: [
    {
      name: 'Today',
      path: 'today',
      title: 'Today',
      icon: Sun,
      roles: ['member'],
      component: TodayScreen,
    },
  ],
};
