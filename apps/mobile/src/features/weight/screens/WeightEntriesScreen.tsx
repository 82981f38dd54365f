import { countOf, PlainDate } from '@stepwell/domain';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactNode, useState } from 'react';
import { DateField, EmptyState, ListScreen, useHasRendered } from '../../../components/index.ts';
import { type Entry, useLogs, useToday } from '../../../hooks/index.ts';
import { WeightRow } from '../components/WeightRow.tsx';
import { WeightSheet } from '../components/WeightSheet.tsx';

const INITIAL_ENTRY_COUNT = 20;

export function WeightEntriesScreen(): ReactNode {
  const today = useToday();
  const isWholeHistory = useHasRendered();
  const [typedDate, setTypedDate] = useState('');
  const to = PlainDate.safeParse(typedDate).data;
  const weights = useLogs(
    'weight',
    isWholeHistory ? { to } : { last: INITIAL_ENTRY_COUNT },
  ).toReversed();
  const [edited, setEdited] = useState<Entry<'weight'>>();
  return (
    <>
      <ListScreen
        title="Weight entries"
        caption={isWholeHistory ? countOf(weights.length, 'entry', 'entries') : ' '}
        header={
          (!!typedDate || weights.length >= INITIAL_ENTRY_COUNT) && (
            <DateField
              label="Go back to a date"
              max={today}
              value={typedDate}
              onChange={setTypedDate}
            />
          )
        }
        items={weights}
        keyOf={({ id }) => id}
        renderItem={(entry, index) => (
          <WeightRow entry={entry} previous={weights[index + 1]} onPress={() => setEdited(entry)} />
        )}
        empty={
          <EmptyState
            icon={Weight}
            color="weight"
            title={to ? 'No weights by then' : 'No weights yet'}
            text={to ? 'Choose a later date.' : 'Go back to log one.'}
          />
        }
      />
      {edited && <WeightSheet entry={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
