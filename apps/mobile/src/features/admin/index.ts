import type { Role } from '@stepwell/domain';
import Hospital from 'lucide-react-native/icons/hospital';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import type { Feature } from '../../navigation/index.ts';
import { useUnassignedCount, useUnopenedFlagCount } from './hooks/useAdminData.ts';
import { AuditScreen } from './screens/AuditScreen.tsx';
import { ClinicScreen } from './screens/ClinicScreen.tsx';
import { MembersScreen } from './screens/MembersScreen.tsx';
import { StaffDetailScreen } from './screens/StaffDetailScreen.tsx';
import { StaffScreen } from './screens/StaffScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Staff: undefined;
    /** `filter` is `unassigned` or a staff account's id. */
    Members: { filter?: string } | undefined;
    Clinic: undefined;
    Audit: { actorId?: string; subjectId?: string } | undefined;
  }
  interface ScreenParams {
    StaffDetail: { staffId: string };
  }
}

const roles: Role[] = ['admin'];

export const admin: Feature = {
  tabs: [
    {
      name: 'Staff',
      path: 'staff',
      title: 'Staff',
      icon: Stethoscope,
      roles,
      component: StaffScreen,
      useBadge: useUnopenedFlagCount,
    },
    {
      name: 'Members',
      path: 'members',
      title: 'Members',
      icon: Users,
      roles,
      component: MembersScreen,
      useBadge: useUnassignedCount,
    },
    {
      name: 'Clinic',
      path: 'clinic',
      title: 'Clinic',
      icon: Hospital,
      roles,
      component: ClinicScreen,
    },
    {
      name: 'Audit',
      path: 'audit',
      title: 'Audit',
      icon: ScrollText,
      roles,
      component: AuditScreen,
    },
  ],
  screens: [
    {
      name: 'StaffDetail',
      path: 'staff/:staffId',
      title: 'Staff account',
      roles,
      component: StaffDetailScreen,
    },
  ],
};
