import { CASELOAD_GROUP_NAMES, caseloadGroupOf, countOf } from '@stepwell/domain';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import {
  Button,
  EmptyState,
  getGroupProps,
  GroupedRow,
  IconButton,
  ListScreen,
  Loaded,
  Text,
} from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { useIsWide } from '../../../theme/index.ts';
import { useCaseload, useCaseloadCounts } from '../hooks/useCaseload.ts';
import { type KindChoice, WorklistFilters } from './WorklistFilters.tsx';
import { WorklistRow } from './WorklistRow.tsx';

function NoMembers({ onShowAll }: { onShowAll?: () => void }): ReactNode {
  return onShowAll ? (
    <EmptyState icon={Search} title="Nobody matches" text="Try another name or filter.">
      <Button text="Show everyone" look="tinted" small onPress={onShowAll} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Users}
      title="No members yet"
      text="They appear here when they join, or when an administrator assigns them to you."
    />
  );
}

interface WorklistProps extends KindChoice {
  /** The member whose record is beside the list. */
  openId?: string;
  onOpen: (memberId: string) => void;
}

export function Worklist({ kind, onFilter, openId, onOpen }: WorklistProps): ReactNode {
  const { displayName } = useSession().account;
  const isWide = useIsWide();
  // Undefined while a phone hides its search field.
  const [search, setSearch] = useState<string>();
  const counts = useCaseloadCounts();
  const list = useCaseload(search ?? '', kind);
  const entries = list.data ?? [];
  const isNarrowed = !!kind || !!search?.trim();
  const headings = entries.map(({ flags }) => {
    const group = caseloadGroupOf(flags);
    return [CASELOAD_GROUP_NAMES[group], !isNarrowed && counts?.groups[group]]
      .filter(Boolean)
      .join(' · ');
  });

  const showAll = (): void => {
    setSearch(undefined);
    onFilter(undefined);
  };
  const searchButton =
    search === undefined ? (
      <IconButton icon={Search} label="Search" onPress={() => setSearch('')} />
    ) : (
      <IconButton icon={X} label="Close search" onPress={() => setSearch(undefined)} />
    );

  return (
    <ListScreen
      title="Caseload"
      caption={counts ? `${displayName} · ${countOf(counts.members, 'member')}` : displayName}
      actions={!isWide && searchButton}
      header={<WorklistFilters {...{ kind, onFilter, search }} onSearch={setSearch} />}
      items={entries}
      keyOf={({ userId }) => userId}
      renderItem={(entry, index) => (
        <GroupedRow
          {...getGroupProps(headings, index)}
          headingAction={
            isWide && (
              <Text variant="caption" color="muted">
                Last log
              </Text>
            )
          }
        >
          <WorklistRow entry={entry} isOpen={entry.userId === openId} onOpen={onOpen} />
        </GroupedRow>
      )}
      onEndReached={() => list.hasNextPage && void list.fetchNextPage()}
      empty={
        <Loaded query={list} skeleton={[160, 240, 160]}>
          {() => <NoMembers onShowAll={isNarrowed ? showAll : undefined} />}
        </Loaded>
      }
    />
  );
}
