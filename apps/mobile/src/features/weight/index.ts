import ChartLine from 'lucide-react-native/icons/chart-line';
import type { Feature } from '../../navigation/index.ts';
import { MilestoneOverlay } from './components/MilestoneOverlay.tsx';
import { RecordWeights } from './components/RecordWeights.tsx';
import { WeightTile } from './components/WeightTile.tsx';
import { GoalScreen } from './screens/GoalScreen.tsx';
import { WeightEntriesScreen } from './screens/WeightEntriesScreen.tsx';
import { WeightScreen } from './screens/WeightScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Weight: undefined;
  }
  interface ScreenParams {
    Goal: undefined;
    WeightEntries: undefined;
  }
}

export const weight: Feature = {
  tabs: [
    {
      name: 'Weight',
      path: 'weight',
      title: 'Progress',
      icon: ChartLine,
      roles: ['member'],
      component: WeightScreen,
    },
  ],
  screens: [
    { name: 'Goal', path: 'weight/goal', title: 'Goal', roles: ['member'], component: GoalScreen },
    {
      name: 'WeightEntries',
      path: 'weight/entries',
      title: 'Weight entries',
      roles: ['member'],
      component: WeightEntriesScreen,
    },
  ],
  slots: {
    todayTiles: [WeightTile],
    memberOverlay: [MilestoneOverlay],
    recordLogs: [RecordWeights],
  },
};
