import { lastDays, type MetricType } from '@stepwell/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Card,
  EmptyState,
  type FrameProps,
  IconButton,
  LinkButton,
  RowCard,
  Screen,
  Section,
} from '../../../components/index.ts';
import { useLogs } from '../../../hooks/index.ts';
import { useEntrySheet, useNewest, useViewpoint } from '../hooks/useTracker.tsx';
import type { Tracker } from '../types.ts';
import { EntryRow } from './EntryRow.tsx';

const ROWS_AT_FIRST = 7;
const ROWS_EACH_TIME = 30;

interface TrackerPageProps<T extends MetricType> extends FrameProps {
  tracker: Tracker<T>;
  /** Between the chart and the history. The children go above the chart. */
  belowChart?: ReactNode;
}

export function TrackerPage<T extends MetricType>({
  tracker,
  belowChart,
  children,
  ...frame
}: TrackerPageProps<T>): ReactNode {
  const { icon, color, noun, chartDays } = tracker;
  const view = useViewpoint();
  const [rows, setRows] = useState(ROWS_AT_FIRST);
  const newest = useNewest(tracker, rows + 1);
  const charted = useLogs(tracker.type, chartDays ? lastDays(chartDays, view.today) : {});
  const { open, sheet } = useEntrySheet(tracker);

  return (
    <Screen
      {...frame}
      actions={<IconButton icon={Plus} label={tracker.action} look="filled" onPress={open} />}
    >
      {children}
      {tracker.chart(charted, view)}
      {belowChart}
      {newest.length === 0 ? (
        <Card>
          <EmptyState icon={icon} color={color} title={`No ${noun} yet`} text={tracker.hint}>
            <Button text={tracker.invitation} look="tinted" onPress={open} />
          </EmptyState>
        </Card>
      ) : (
        <Section title="History">
          <RowCard>
            {newest.slice(0, rows).map(entry => (
              <EntryRow key={entry.id} tracker={tracker} entry={entry} view={view} onOpen={open} />
            ))}
          </RowCard>
          {newest.length > rows && (
            <LinkButton
              text={`Show earlier ${noun}`}
              onPress={() => setRows(rows + ROWS_EACH_TIME)}
            />
          )}
        </Section>
      )}
      {sheet}
    </Screen>
  );
}
