import { countOf, type Workload } from '@stepwell/domain';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { IconDisc, ListRow, RowCard } from '../../../components/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { WorkloadTags } from './WorkloadTags.tsx';

export function UnassignedRow({ workload }: { workload: Workload }): ReactNode {
  const navigator = useNavigator();
  const { memberCount, overdueReplyCount } = workload;
  if (memberCount + overdueReplyCount === 0) return null;

  const openMembers = (): void =>
    navigator.popTo('Tabs', { screen: 'Members', params: { filter: 'unassigned' } });
  return (
    <RowCard>
      <ListRow
        start={<IconDisc icon={Users} color="warning" />}
        title="Unassigned"
        detail={
          memberCount > 0
            ? `${countOf(memberCount, 'member')} without a doctor or coach`
            : 'Support chats that no agent has claimed'
        }
        onPress={memberCount > 0 ? openMembers : undefined}
      >
        <WorkloadTags workload={workload} />
      </ListRow>
    </RowCard>
  );
}
