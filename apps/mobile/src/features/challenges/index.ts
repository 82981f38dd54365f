import type { Role } from '@stepwell/domain';
import type { Feature } from '../../navigation/index.ts';
import {
  MemberChallengesRow,
  RankKeeper,
  StaffChallengesRow,
} from './components/ChallengeLinks.tsx';
import { ChallengeListScreen } from './screens/ChallengeListScreen.tsx';
import { ChallengeScreen } from './screens/ChallengeScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Challenges: undefined;
    Challenge: { id: string };
  }
}

const roles: Role[] = ['member', 'doctor', 'coach', 'admin'];

export const challenges: Feature = {
  screens: [
    {
      name: 'Challenges',
      path: 'challenges',
      title: 'Challenges',
      roles,
      component: ChallengeListScreen,
    },
    {
      name: 'Challenge',
      path: 'challenges/:id',
      title: 'Challenge',
      roles,
      component: ChallengeScreen,
    },
  ],
  slots: {
    todayRows: [MemberChallengesRow],
    staffAccountRows: [StaffChallengesRow],
    memberOverlay: [RankKeeper],
  },
};
