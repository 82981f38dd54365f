import type { Feature } from '../../navigation/index.ts';
import { HistoryInvitation, HistorySettingsRow } from './components/HistoryLinks.tsx';
import { PrescribeButton } from './components/PrescribeButton.tsx';
import { PrescriptionRow } from './components/PrescriptionRow.tsx';
import { PrescriptionTab } from './components/PrescriptionTab.tsx';
import { StepReviewNotice } from './components/StepReview.tsx';
import { MedicalHistoryScreen } from './screens/MedicalHistoryScreen.tsx';
import { PrescriptionEditorScreen } from './screens/PrescriptionEditorScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    PrescriptionEditor: { memberId: string; change?: 'switch' };
    MedicalHistory: undefined;
  }
}

export const prescribing: Feature = {
  screens: [
    {
      name: 'MedicalHistory',
      path: 'medical-history',
      title: 'Medical history',
      roles: ['member'],
      component: MedicalHistoryScreen,
    },
    {
      name: 'PrescriptionEditor',
      path: 'prescribe/:memberId',
      title: 'Prescription',
      roles: ['doctor'],
      component: PrescriptionEditorScreen,
    },
  ],
  recordTabs: [
    {
      name: 'prescription',
      title: 'Prescription',
      roles: ['doctor', 'coach'],
      component: PrescriptionTab,
    },
  ],
  slots: {
    todayNotices: [HistoryInvitation],
    settingsRows: [HistorySettingsRow],
    recordNotices: [StepReviewNotice],
    recordRows: [PrescriptionRow],
    recordActions: [PrescribeButton],
  },
};
