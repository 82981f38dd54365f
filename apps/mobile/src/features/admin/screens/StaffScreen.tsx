import { countOf, hasCaseload, type Role, type StaffStatus } from '@stepwell/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import {
  Button,
  getGroupProps,
  GroupedRow,
  ListScreen,
  Loaded,
  PersonRow,
  Text,
} from '../../../components/index.ts';
import { useClinic } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { SetupWarnings } from '../components/SetupWarnings.tsx';
import { StaffSheet } from '../components/StaffSheet.tsx';
import { UnassignedRow } from '../components/UnassignedRow.tsx';
import { WorkloadTags } from '../components/WorkloadTags.tsx';
import { useRefetchOnFocus, useStaffList } from '../hooks/useAdminData.ts';

const GROUP_TITLES: Partial<Record<Role | 'deactivated', string>> = {
  doctor: 'Doctors',
  coach: 'Diet coaches',
  support: 'Support',
  admin: 'Administrators',
  deactivated: 'Deactivated',
};

function describeStaff(staff: StaffStatus): string {
  if (!staff.isActive || !hasCaseload(staff.role)) return staff.email;
  return [
    countOf(staff.memberCount, 'member'),
    staff.takesNewMembers && 'takes new ones',
    staff.cover && 'cover arranged',
  ]
    .filter(Boolean)
    .join(' · ');
}

function getGroupTitle({ isActive, role }: StaffStatus): string | undefined {
  return GROUP_TITLES[isActive ? role : 'deactivated'];
}

function StaffRow({ account }: { account: StaffStatus }): ReactNode {
  const navigator = useNavigator();
  return (
    <PersonRow
      name={account.displayName}
      isSelected={false}
      onPress={() => navigator.navigate('StaffDetail', { staffId: account.id })}
    >
      <Text weight="semibold">{account.displayName}</Text>
      <Text variant="secondary" color="muted">
        {describeStaff(account)}
      </Text>
      <WorkloadTags workload={account} />
    </PersonRow>
  );
}

export function StaffScreen(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const query = useStaffList();
  const staff = Object.values(GROUP_TITLES).flatMap(
    title => query.data?.items.filter(account => getGroupTitle(account) === title) ?? [],
  );
  const titles = staff.map(getGroupTitle);
  useRefetchOnFocus();

  return (
    <>
      <ListScreen
        title="Staff"
        caption={useClinic()?.name}
        actions={<Button text="Add staff" icon={Plus} small onPress={() => setIsAdding(true)} />}
        items={staff}
        keyOf={({ id }) => id}
        renderItem={(account, index) => (
          <GroupedRow {...getGroupProps(titles, index)}>
            <StaffRow account={account} />
          </GroupedRow>
        )}
      >
        <Loaded query={query} skeleton={[150, 80, 80]}>
          {({ items, unassigned }) => (
            <>
              <SetupWarnings staff={items} />
              <UnassignedRow workload={unassigned} />
            </>
          )}
        </Loaded>
      </ListScreen>
      {isAdding && <StaffSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
