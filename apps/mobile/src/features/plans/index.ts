import type { PlanKind } from '@stepwell/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { Feature } from '../../navigation/index.ts';
import { DraftSaver } from '../drafts/components/DraftSaver.tsx';
import { PlanActions, PlanRow } from './components/record/RecordParts.tsx';
import { RecordPlanTab } from './components/record/RecordPlanTab.tsx';
import { NewReviewRow, PlanNotices } from './components/TodayPlanParts.tsx';
import { usePlanMarks } from './hooks/usePlanMarks.ts';
import { useUnreadPlanCount } from './hooks/usePlanUpdate.ts';
import { PlanEditorScreen } from './screens/PlanEditorScreen.tsx';
import { PlanScreen } from './screens/PlanScreen.tsx';
import { PlanVersionScreen } from './screens/PlanVersionScreen.tsx';
import { ProgressReviewScreen } from './screens/ProgressReviewScreen.tsx';
import { ReviewEditorScreen } from './screens/ReviewEditorScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Plan: { kind?: PlanKind } | undefined;
  }
  interface ScreenParams {
    /** From a browser's address, the version arrives as text. */
    PlanVersion: { memberId: string; kind: PlanKind; version: number | string };
    PlanEditor: { memberId: string; kind: PlanKind };
    ProgressReview: { memberId: string; reviewId: string };
    ReviewEditor: { memberId: string };
  }
}

export const plans: Feature = {
  tabs: [
    {
      name: 'Plan',
      path: 'plan',
      title: 'Plan',
      icon: ClipboardList,
      roles: ['member'],
      component: PlanScreen,
      useBadge: useUnreadPlanCount,
    },
  ],
  screens: [
    {
      name: 'PlanVersion',
      path: 'members/:memberId/plans/:kind/versions/:version',
      title: 'Plan version',
      roles: ['member', 'doctor', 'coach'],
      component: PlanVersionScreen,
    },
    {
      name: 'PlanEditor',
      path: 'members/:memberId/plans/:kind/draft',
      title: 'Plan editor',
      roles: ['doctor', 'coach'],
      component: PlanEditorScreen,
    },
    {
      name: 'ProgressReview',
      path: 'members/:memberId/reviews/:reviewId',
      title: 'Progress review',
      roles: ['member', 'doctor', 'coach'],
      component: ProgressReviewScreen,
    },
    {
      name: 'ReviewEditor',
      path: 'members/:memberId/review-draft',
      title: 'Write review',
      roles: ['doctor', 'coach'],
      component: ReviewEditorScreen,
    },
  ],
  recordTabs: [
    { name: 'plan', title: 'Plan', roles: ['doctor', 'coach'], component: RecordPlanTab },
  ],
  slots: {
    staffOverlay: [DraftSaver],
    todayNotices: [PlanNotices],
    todayRows: [NewReviewRow],
    recordRows: [PlanRow],
    recordActions: [PlanActions],
  },
  useTimelineMarks: usePlanMarks,
};
