import Inbox from 'lucide-react-native/icons/inbox';
import type { Feature } from '../../navigation/index.ts';
import { TalkToSomeone } from './components/TalkToSomeone.tsx';
import { useQueueBadgeCount } from './hooks/useQueue.ts';
import { QueueScreen } from './screens/QueueScreen.tsx';
import { RequestCallBackScreen } from './screens/RequestCallBackScreen.tsx';
import { SupportChatScreen } from './screens/SupportChatScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    /** `memberId` selects the chat beside the list in a wide window. */
    Queue: { memberId?: string } | undefined;
  }
  interface ScreenParams {
    RequestCallBack: undefined;
    SupportChat: { memberId: string };
  }
}

export const support: Feature = {
  tabs: [
    {
      name: 'Queue',
      path: 'queue',
      title: 'Queue',
      icon: Inbox,
      roles: ['support'],
      component: QueueScreen,
      useBadge: useQueueBadgeCount,
    },
  ],
  screens: [
    {
      name: 'RequestCallBack',
      path: 'call-back',
      title: 'Request a call back',
      roles: ['member'],
      component: RequestCallBackScreen,
    },
    {
      name: 'SupportChat',
      path: 'queue/:memberId',
      title: 'Support chat',
      roles: ['support'],
      component: SupportChatScreen,
    },
  ],
  slots: { care: [TalkToSomeone] },
};
