import { countOf } from '@stepwell/domain';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactNode, useState } from 'react';
import { EmptyState, ListScreen, useHasRendered } from '../../../components/index.ts';
import { type Entry, useLogs } from '../../../hooks/index.ts';
import { WeightRow } from '../components/WeightRow.tsx';
import { WeightSheet } from '../components/WeightSheet.tsx';

const INITIAL_ENTRY_COUNT = 20;

export function WeightEntriesScreen(): ReactNode {
  const isWholeHistory = useHasRendered();
  const weights = useLogs(
    'weight',
    isWholeHistory ? {} : { last: INITIAL_ENTRY_COUNT },
  ).toReversed();
  const [edited, setEdited] = useState<Entry<'weight'>>();
  return (
    <>
      <ListScreen
        title="Weight entries"
        caption={isWholeHistory ? countOf(weights.length, 'entry', 'entries') : ' '}
        items={weights}
        keyOf={({ id }) => id}
        renderItem={(entry, index) => (
          <WeightRow entry={entry} previous={weights[index + 1]} onPress={() => setEdited(entry)} />
        )}
        empty={
          <EmptyState
            icon={Weight}
            color="weight"
            title="No weights yet"
            text="Go back to log one."
          />
        }
      />
      {edited && <WeightSheet entry={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
