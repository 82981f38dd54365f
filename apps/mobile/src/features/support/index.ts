import type { Feature } from '../../navigation/index.ts';
import { TalkToSomeone } from './components/TalkToSomeone.tsx';
import { RequestCallBackScreen } from './screens/RequestCallBackScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    RequestCallBack: undefined;
  }
}

export const support: Feature = {
  screens: [
    {
      name: 'RequestCallBack',
      path: 'call-back',
      title: 'Request a call back',
      roles: ['member'],
      component: RequestCallBackScreen,
    },
  ],
  slots: { care: [TalkToSomeone] },
};
