import Syringe from 'lucide-react-native/icons/syringe';
import type { Feature } from '../../navigation/index.ts';
import { DoseCard } from './components/DoseCard.tsx';
import { PrescriptionNewsCard } from './components/PrescriptionNewsCard.tsx';
import { RecordCheckIns, RecordDoses, RecordReports } from './components/RecordParts.tsx';
import { useTreatmentMarks } from './hooks/useTreatmentMarks.ts';
import { CheckInsScreen } from './screens/CheckInsScreen.tsx';
import { DoseHistoryScreen } from './screens/DoseHistoryScreen.tsx';
import { FeelingUnwellScreen } from './screens/FeelingUnwellScreen.tsx';
import { TreatmentScreen } from './screens/TreatmentScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Treatment: undefined;
  }
  interface ScreenParams {
    DoseHistory: undefined;
    CheckIns: undefined;
    FeelingUnwell: undefined;
  }
}

export const treatment: Feature = {
  tabs: [
    {
      name: 'Treatment',
      path: 'treatment',
      title: 'Treatment',
      icon: Syringe,
      roles: ['member'],
      component: TreatmentScreen,
    },
  ],
  screens: [
    {
      name: 'DoseHistory',
      path: 'treatment/history',
      title: 'Dose history',
      roles: ['member'],
      component: DoseHistoryScreen,
    },
    {
      name: 'CheckIns',
      path: 'treatment/check-ins',
      title: 'Check-ins',
      roles: ['member'],
      component: CheckInsScreen,
    },
    {
      name: 'FeelingUnwell',
      path: 'unwell',
      title: 'Feeling unwell?',
      roles: ['member'],
      component: FeelingUnwellScreen,
    },
  ],
  slots: {
    todayLead: [DoseCard],
    todayNotices: [PrescriptionNewsCard],
    recordRows: [RecordReports],
    recordLogs: [RecordDoses, RecordCheckIns],
  },
  useTimelineMarks: useTreatmentMarks,
};
