import { lastDays, type MetricType, momentIn } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { LatestRows, LinkButton, Loaded, Section } from '../../../components/index.ts';
import { useMemberLogs, useMoment, useUnits } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { activity, measurements, sleep, steps, water } from '../trackers.tsx';
import type { Tracker } from '../types.ts';
import { EntryRow } from './EntryRow.tsx';

const DAYS_AT_FIRST = 90;

function RecordTracker<T extends MetricType>({
  member,
  tracker,
}: OfMember & { tracker: Tracker<T> }): ReactNode {
  const { type, title, noun, includes = Boolean } = tracker;
  const view = { ...momentIn(useMoment().now, member.timeZone), units: useUnits() };
  const { from } = lastDays(DAYS_AT_FIRST, view.today);
  const [isWhole, setWhole] = useState(!tracker.chartDays || member.joinedOn >= from);
  return (
    <Section
      title={isWhole ? title : `${title} · Last ${DAYS_AT_FIRST} days`}
      action={
        !isWhole && (
          <LinkButton text="See all" label={`See all ${noun}`} onPress={() => setWhole(true)} />
        )
      }
    >
      <Loaded query={useMemberLogs(member.userId, type, isWhole ? {} : { from })}>
        {logs => (
          <>
            {logs.some(includes) && tracker.chart(logs, view)}
            <LatestRows
              items={logs.filter(includes)}
              noun={noun}
              renderRow={entry => (
                <EntryRow key={entry.id} tracker={tracker} entry={entry} view={view} />
              )}
            />
          </>
        )}
      </Loaded>
    </Section>
  );
}

export function RecordMetrics({ member }: OfMember): ReactNode {
  return (
    <>
      <RecordTracker member={member} tracker={measurements} />
      <RecordTracker member={member} tracker={water} />
      <RecordTracker member={member} tracker={sleep} />
      <RecordTracker member={member} tracker={steps} />
      <RecordTracker member={member} tracker={activity} />
    </>
  );
}
