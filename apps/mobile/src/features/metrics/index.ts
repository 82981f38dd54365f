import type { MetricType } from '@stepwell/domain';
import type { Feature } from '../../navigation/index.ts';
import { HealthLinkKeeper, HealthLinkRow } from './components/HealthLinkParts.tsx';
import { RecordMetrics } from './components/RecordMetrics.tsx';
import {
  ActivityTile,
  MeasurementsTile,
  SleepTile,
  StepsTile,
  WaterTile,
} from './components/TodayTiles.tsx';
import { MetricsScreen } from './screens/MetricsScreen.tsx';
import { StepsScreen } from './screens/StepsScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Metrics: { tab: MetricType };
    Steps: undefined;
  }
}

export const metrics: Feature = {
  screens: [
    {
      name: 'Metrics',
      path: 'metrics/:tab',
      title: 'Metrics',
      roles: ['member'],
      component: MetricsScreen,
    },
    { name: 'Steps', path: 'steps', title: 'Steps', roles: ['member'], component: StepsScreen },
  ],
  slots: {
    todayTiles: [WaterTile, StepsTile, SleepTile, MeasurementsTile, ActivityTile],
    memberOverlay: [HealthLinkKeeper],
    settingsRows: [HealthLinkRow],
    recordLogs: [RecordMetrics],
  },
};
