import Users from 'lucide-react-native/icons/users';
import type { Feature } from '../../navigation/index.ts';
import { RecordFlags } from './components/RecordFlags.tsx';
import { useUrgentCount } from './hooks/useCaseload.ts';
import { CaseloadScreen } from './screens/CaseloadScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    /** `kind` filters the list. `memberId` and `tab` name the record beside it in a wide window. */
    Caseload: { kind?: string; memberId?: string; tab?: string } | undefined;
  }
}

export const caseload: Feature = {
  tabs: [
    {
      name: 'Caseload',
      path: 'caseload',
      title: 'Caseload',
      icon: Users,
      roles: ['doctor', 'coach'],
      component: CaseloadScreen,
      useBadge: useUrgentCount,
    },
  ],
  slots: { recordNotices: [RecordFlags] },
};
