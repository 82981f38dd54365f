import { countOf, hasCaseload, type StaffStatus } from '@stepwell/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import {
  Avatar,
  Button,
  ListRow,
  Loaded,
  RowCard,
  Screen,
  Section,
} from '../../../components/index.ts';
import { useClinic } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { SetupWarnings } from '../components/SetupWarnings.tsx';
import { StaffSheet } from '../components/StaffSheet.tsx';
import { UnassignedRow } from '../components/UnassignedRow.tsx';
import { WorkloadTags } from '../components/WorkloadTags.tsx';
import { useRefetchOnFocus, useStaffList } from '../hooks/useAdminData.ts';

const GROUP_TITLES = {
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

function StaffGroup({ title, staff }: { title: string; staff: StaffStatus[] }): ReactNode {
  const navigator = useNavigator();
  if (staff.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {staff.map(account => (
          <ListRow
            key={account.id}
            start={
              <Avatar name={account.displayName} tone={account.isActive ? 'accent' : 'muted'} />
            }
            title={account.displayName}
            detail={describeStaff(account)}
            onPress={() => navigator.navigate('StaffDetail', { staffId: account.id })}
          >
            <WorkloadTags workload={account} />
          </ListRow>
        ))}
      </RowCard>
    </Section>
  );
}

export function StaffScreen(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  useRefetchOnFocus();
  return (
    <Screen
      title="Staff"
      caption={useClinic()?.name}
      actions={<Button text="Add staff" icon={Plus} small onPress={() => setIsAdding(true)} />}
    >
      <Loaded query={useStaffList()} skeleton={[150, 80, 80]}>
        {({ items, unassigned }) => (
          <>
            <SetupWarnings staff={items} />
            <UnassignedRow workload={unassigned} />
            {Object.entries(GROUP_TITLES).map(([group, title]) => (
              <StaffGroup
                key={group}
                title={title}
                staff={items.filter(
                  ({ isActive, role }) => (isActive ? role : 'deactivated') === group,
                )}
              />
            ))}
          </>
        )}
      </Loaded>
      {isAdding && <StaffSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
