import type { ThreadKind } from '@stepwell/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { Feature } from '../../navigation/index.ts';
import { RecordMessageButton, RecordThreadRow } from './components/RecordThread.tsx';
import { ThreadSync } from './components/ThreadSync.tsx';
import { TodayMessagesRow } from './components/TodayMessagesRow.tsx';
import { useUnreadCount, useWaitingThreadCount } from './hooks/useThreads.ts';
import { CareTeamScreen } from './screens/CareTeamScreen.tsx';
import { ChatScreen } from './screens/ChatScreen.tsx';
import { InboxScreen } from './screens/InboxScreen.tsx';
import { StaffChatScreen } from './screens/StaffChatScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Care: undefined;
    /** `memberId` selects the thread beside the list in a wide window. */
    Inbox: { memberId?: string } | undefined;
  }
  interface ScreenParams {
    Chat: { kind: ThreadKind };
    StaffChat: { memberId: string };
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
    {
      name: 'Inbox',
      path: 'inbox',
      title: 'Inbox',
      icon: MessageCircle,
      roles: ['doctor', 'coach'],
      component: InboxScreen,
      useBadge: useWaitingThreadCount,
    },
  ],
  screens: [
    {
      name: 'Chat',
      path: 'chat/:kind',
      title: 'Messages',
      roles: ['member'],
      component: ChatScreen,
    },
    {
      name: 'StaffChat',
      path: 'members/:memberId/messages',
      title: 'Messages',
      roles: ['doctor', 'coach'],
      component: StaffChatScreen,
    },
  ],
  slots: {
    memberOverlay: [ThreadSync],
    todayRows: [TodayMessagesRow],
    recordRows: [RecordThreadRow],
    recordActions: [RecordMessageButton],
  },
};
