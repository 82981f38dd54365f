import type { ThreadKind } from '@stepwell/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { Feature } from '../../navigation/index.ts';
import { TodayMessagesRow } from './components/TodayMessagesRow.tsx';
import { useUnreadCount } from './hooks/useThreads.ts';
import { CareTeamScreen } from './screens/CareTeamScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Care: undefined;
  }
  interface ScreenParams {
    Chat: { kind: ThreadKind };
  }
}

export const chat: Feature = {
  tabs: [
    {
      name: 'Care',
      path: 'care',
      title: 'Care',
      icon: MessageCircle,
      roles: ['member'],
      component: CareTeamScreen,
      useBadge: useUnreadCount,
    },
  ],
  slots: { todayRows: [TodayMessagesRow] },
};
