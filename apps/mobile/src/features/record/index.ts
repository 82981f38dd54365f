import type { Feature } from '../../navigation/index.ts';
import { RecordLogs } from './components/RecordLogs.tsx';
import { MemberRecordScreen } from './screens/MemberRecordScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    MemberRecord: { memberId: string; tab?: string };
  }
}

export const record: Feature = {
  screens: [
    {
      name: 'MemberRecord',
      path: 'members/:memberId',
      title: 'Member',
      roles: ['doctor', 'coach'],
      component: MemberRecordScreen,
    },
  ],
  recordTabs: [{ name: 'logs', title: 'Logs', roles: ['doctor', 'coach'], component: RecordLogs }],
};
