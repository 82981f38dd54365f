import {
  type AuditGroup,
  dayAndTime,
  describeAuditAction,
  groupAuditEntries,
} from '@stepwell/domain';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import {
  EmptyState,
  LinkButton,
  ListRow,
  ListScreen,
  Loaded,
  Tag,
  Text,
} from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { useAuditEntries, useRefetchOnFocus } from '../hooks/useAdminData.ts';

function AuditRow({ group: [entry, ...earlier] }: { group: AuditGroup }): ReactNode {
  const descriptions = new Set(
    [entry, ...earlier].map(({ action }) => describeAuditAction(action)),
  );
  const action = [...descriptions].join(',').replaceAll(',Viewed', ',');
  const subjectName = entry.subjectId && (entry.subjectName ?? 'No such account now');
  return (
    <ListRow
      title={[action, subjectName].filter(Boolean).join(' · ')}
      detail={`${entry.actorName} · ${dayAndTime(entry.at, useMoment())}`}
      end={!entry.allowed && <Tag text="Refused" tone="danger" />}
    >
      {!!entry.assigneeName && (
        <Text variant="secondary">{`Access given to ${entry.assigneeName}`}</Text>
      )}
    </ListRow>
  );
}

export function AuditScreen(): ReactNode {
  const navigator = useNavigator();
  const { actorId, subjectId } = useParams<'Audit'>() ?? {};
  const entries = useAuditEntries({ actorId, subjectId });
  const isFiltered = !!(actorId ?? subjectId);
  const firstEntry = entries.data?.[0];
  useRefetchOnFocus();

  return (
    <ListScreen
      title="Audit log"
      caption={
        isFiltered
          ? ((actorId ? firstEntry?.actorName : firstEntry?.subjectName) ?? 'One person')
          : 'Who opened or changed what'
      }
      actions={
        isFiltered && (
          <LinkButton
            text="Show everyone"
            onPress={() => navigator.setParams({ actorId: undefined, subjectId: undefined })}
          />
        )
      }
      items={groupAuditEntries(entries.data ?? [])}
      keyOf={([{ id }]) => id}
      renderItem={group => <AuditRow group={group} />}
      onEndReached={entries.loadNextPage}
      empty={
        <Loaded query={entries}>
          {() => (
            <EmptyState
              icon={ScrollText}
              title="Nothing recorded yet"
              text="Each time staff open or change a record, it is listed here."
            />
          )}
        </Loaded>
      }
    />
  );
}
