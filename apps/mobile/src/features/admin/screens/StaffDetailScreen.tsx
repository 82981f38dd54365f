import {
  adminRoutes,
  countOf,
  hasCaseload,
  Problem,
  ROLE_NAMES,
  type StaffStatus,
} from '@stepwell/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import {
  Avatar,
  Button,
  IconDisc,
  ListRow,
  Loaded,
  LoadFailure,
  RowCard,
  Screen,
} from '../../../components/index.ts';
import { useWriteAction } from '../../../hooks/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { CoverRow } from '../components/CoverRow.tsx';
import { CoverSheet } from '../components/CoverSheet.tsx';
import { StaffSheet } from '../components/StaffSheet.tsx';
import { DeactivateSheet, TransferCaseloadSheet } from '../components/TransferSheets.tsx';
import { WorkloadTags } from '../components/WorkloadTags.tsx';
import { useStaffList } from '../hooks/useAdminData.ts';

const SHEETS = {
  edit: StaffSheet,
  cover: CoverSheet,
  transfer: TransferCaseloadSheet,
  deactivate: DeactivateSheet,
};

function StaffDetail({ staff }: { staff: StaffStatus }): ReactNode {
  const navigator = useNavigator();
  const reactivate = useWriteAction(adminRoutes.reactivate);
  const [openSheet, setOpenSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = openSheet && SHEETS[openSheet];
  const { id, role, isActive, memberCount } = staff;

  return (
    <>
      <RowCard>
        <ListRow
          start={<Avatar name={staff.displayName} size={52} />}
          title={[ROLE_NAMES[role], staff.qualifications, !isActive && 'Deactivated']
            .filter(Boolean)
            .join(' · ')}
          detail={staff.email}
        >
          <WorkloadTags workload={staff} />
        </ListRow>
      </RowCard>
      <RowCard>
        <ListRow
          start={<IconDisc icon={Pencil} />}
          title="Edit details"
          detail={
            hasCaseload(role) ? `Takes ${staff.takesNewMembers ? '' : 'no '}new members` : null
          }
          onPress={() => setOpenSheet('edit')}
        />
        {memberCount > 0 && (
          <>
            <ListRow
              start={<IconDisc icon={Users} />}
              title={countOf(memberCount, 'member')}
              onPress={() => navigator.popTo('Tabs', { screen: 'Members', params: { filter: id } })}
            />
            <ListRow
              start={<IconDisc icon={ArrowRightLeft} />}
              title="Reassign all members"
              onPress={() => setOpenSheet('transfer')}
            />
          </>
        )}
        {isActive && role === 'doctor' && (
          <CoverRow staff={staff} onArrange={() => setOpenSheet('cover')} />
        )}
        <ListRow
          start={<IconDisc icon={ScrollText} />}
          title="Activity in the audit log"
          onPress={() => navigator.popTo('Tabs', { screen: 'Audit', params: { actorId: id } })}
        />
      </RowCard>
      {isActive ? (
        <Button
          text="Deactivate account"
          look="danger"
          onPress={() => setOpenSheet('deactivate')}
        />
      ) : (
        <Button
          text="Reactivate account"
          look="tinted"
          {...reactivate.button}
          onPress={() => void reactivate.send({ params: { id } }, 'Account reactivated')}
        />
      )}
      {OpenSheet && <OpenSheet staff={staff} onClose={() => setOpenSheet(undefined)} />}
    </>
  );
}

export function StaffDetailScreen(): ReactNode {
  const { staffId } = useParams<'StaffDetail'>();
  const staffList = useStaffList();
  const staff = staffList.data?.items.find(({ id }) => id === staffId);
  return (
    <Screen title={staff?.displayName ?? 'Staff account'}>
      <Loaded query={staffList}>
        {() =>
          staff ? (
            <StaffDetail staff={staff} />
          ) : (
            <LoadFailure error={Problem.notFound()} onRetry={staffList.refetch} />
          )
        }
      </Loaded>
    </Screen>
  );
}
