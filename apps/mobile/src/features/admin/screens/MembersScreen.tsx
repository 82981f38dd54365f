import type { MemberAssignment } from '@stepwell/domain';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import {
  Avatar,
  Chip,
  EmptyState,
  ListRow,
  ListScreen,
  Loaded,
  Row,
  Tag,
  TextField,
} from '../../../components/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { CareTeamSheet } from '../components/CareTeamSheet.tsx';
import {
  useMemberAssignments,
  useRefetchOnFocus,
  useStaffNames,
  useUnassignedCount,
} from '../hooks/useAdminData.ts';

function MemberRow({
  member,
  onPress,
}: {
  member: MemberAssignment;
  onPress: () => void;
}): ReactNode {
  const staffNames = useStaffNames();
  const { displayName, doctorId, coachId } = member;
  const careTeam = [staffNames.get(doctorId), staffNames.get(coachId)].filter(Boolean).join(' · ');
  return (
    <ListRow
      start={<Avatar name={displayName} tone="muted" />}
      title={displayName}
      detail={careTeam}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        {!doctorId && <Tag text="No doctor" tone="danger" />}
        {!coachId && <Tag text="No coach" tone="warning" />}
      </Row>
    </ListRow>
  );
}

export function MembersScreen(): ReactNode {
  const navigator = useNavigator();
  const filter = useParams<'Members'>()?.filter;
  const [searchText, setSearchText] = useState('');
  const [editedMember, setEditedMember] = useState<MemberAssignment>();
  const members = useMemberAssignments(searchText, filter);
  const filteredStaffName = useStaffNames().get(filter ?? null);
  const unassignedCount = useUnassignedCount();
  useRefetchOnFocus();

  const emptyText =
    searchText || filter
      ? 'Try another name or filter.'
      : 'Members appear here once they have signed up in the app.';
  return (
    <>
      <ListScreen
        title="Members"
        caption="Names and care teams only"
        header={
          <>
            <TextField
              label="Search members"
              hideLabel
              icon={Search}
              placeholder="Name or e-mail"
              autoCorrect={false}
              maxLength={100}
              value={searchText}
              onChange={setSearchText}
            />
            <Row wrap role="radiogroup" aria-label="Filter">
              <Chip
                text="Everyone"
                selected={!filter}
                onPress={() => navigator.setParams({ filter: undefined })}
              />
              <Chip
                text={members.data ? `Unassigned · ${unassignedCount}` : 'Unassigned'}
                selected={filter === 'unassigned'}
                onPress={() => navigator.setParams({ filter: 'unassigned' })}
              />
              {!!filteredStaffName && (
                <Chip
                  text={filteredStaffName}
                  selected
                  onPress={() => navigator.setParams({ filter: undefined })}
                />
              )}
            </Row>
          </>
        }
        items={members.data ?? []}
        keyOf={({ id }) => id}
        renderItem={member => <MemberRow member={member} onPress={() => setEditedMember(member)} />}
        onEndReached={members.loadNextPage}
        empty={
          <Loaded query={members}>
            {() => <EmptyState icon={Users} title="No members here" text={emptyText} />}
          </Loaded>
        }
      />
      {editedMember && (
        <CareTeamSheet member={editedMember} onClose={() => setEditedMember(undefined)} />
      )}
    </>
  );
}
