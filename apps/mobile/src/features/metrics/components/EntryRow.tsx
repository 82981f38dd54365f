import { dayName, dayOfMetric, type MetricType } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { ListRow, SyncMark, Text } from '../../../components/index.ts';
import type { Entry } from '../../../hooks/index.ts';
import type { Tracker, Viewpoint } from '../types.ts';

interface EntryRowProps<T extends MetricType> {
  tracker: Tracker<T>;
  entry: Entry<T>;
  view: Viewpoint;
  onOpen?: (entry: Entry<T>) => void;
}

export function EntryRow<T extends MetricType>({
  tracker,
  entry,
  view,
  onOpen,
}: EntryRowProps<T>): ReactNode {
  const { amount, detail } = tracker.describe(entry, view);
  return (
    <ListRow
      title={dayName(dayOfMetric(entry, view.timeZone), view.today)}
      detail={detail}
      end={!!amount && <Text weight="semibold">{amount}</Text>}
      footer={<SyncMark entry={entry} />}
      onPress={onOpen && (() => onOpen(entry))}
    />
  );
}
