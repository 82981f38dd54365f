import { flagKindName } from '@stepwell/domain';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Chip,
  Column,
  IconButton,
  LinkButton,
  Row,
  Sheet,
  Tag,
  TextField,
} from '../../../components/index.ts';
import { space, useIsWide } from '../../../theme/index.ts';
import { useCaseloadCounts } from '../hooks/useCaseload.ts';

export interface KindChoice {
  kind: string | undefined;
  onFilter: (kind: string | undefined) => void;
}

function KindChips({ kind: chosen, onFilter, wrap }: KindChoice & { wrap?: boolean }): ReactNode {
  const counts = new Map(useCaseloadCounts()?.kinds.map(({ kind, members }) => [kind, members]));
  // The chosen filter keeps its chip after its last flag has gone.
  if (chosen && !counts.has(chosen)) counts.set(chosen, 0);
  return (
    <Row wrap={wrap} role="radiogroup" aria-label="Show" style={!wrap && styles.line}>
      <Chip text="By priority" selected={!chosen} onPress={() => onFilter(undefined)} />
      {[...counts].map(([kind, members]) => (
        <Chip
          key={kind}
          text={`${flagKindName(kind)} · ${members}`}
          selected={kind === chosen}
          onPress={() => onFilter(kind)}
        />
      ))}
    </Row>
  );
}

interface WorklistFiltersProps extends KindChoice {
  search: string | undefined;
  onSearch: (search: string) => void;
}

/** A phone swipes through its filters. Beside a record there is no room for that, so they open in a sheet. */
export function WorklistFilters({
  search,
  onSearch,
  kind,
  onFilter,
}: WorklistFiltersProps): ReactNode {
  const isWide = useIsWide();
  const [choosing, setChoosing] = useState(false);
  const searchField = (
    <TextField
      label="Search members"
      placeholder="Search members"
      hideLabel
      icon={Search}
      grow={isWide}
      autoFocus={!isWide}
      autoCorrect={false}
      returnKeyType="search"
      maxLength={60}
      value={search ?? ''}
      onChange={onSearch}
    />
  );

  if (!isWide) {
    return (
      <Column gap="xs" style={styles.snug}>
        {search !== undefined && searchField}
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.edgeToEdge}
        >
          <KindChips kind={kind} onFilter={onFilter} />
        </ScrollView>
      </Column>
    );
  }
  const choose = (chosen: string | undefined): void => {
    setChoosing(false);
    onFilter(chosen);
  };
  return (
    <Column gap="xs" style={styles.snug}>
      <Row>
        {searchField}
        <IconButton
          icon={ListFilter}
          label="Filter"
          look={kind ? 'filled' : 'grey'}
          onPress={() => setChoosing(true)}
        />
      </Row>
      {!!kind && (
        <Row justify="space-between">
          <Tag tone="accent" icon={ListFilter} text={flagKindName(kind)} />
          <LinkButton text="Clear filter" onPress={() => onFilter(undefined)} />
        </Row>
      )}
      {choosing && (
        <Sheet title="Filter by flag" onClose={() => setChoosing(false)}>
          <KindChips wrap kind={kind} onFilter={choose} />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  snug: { marginBottom: -space.sm },
  edgeToEdge: { marginHorizontal: -space.lg },
  line: { paddingHorizontal: space.lg },
});
