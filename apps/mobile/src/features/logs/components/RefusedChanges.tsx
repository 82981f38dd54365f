import { dateOfLog, dayName, kindOf } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  Banner,
  LinkButton,
  ListRow,
  RowCard,
  Section,
  SyncMark,
} from '../../../components/index.ts';
import { useMemberData, useProfile, useToday } from '../../../hooks/index.ts';

/** Gathers what the server refused, which could otherwise sit unseen far down a list. */
export function RefusedChanges(): ReactNode {
  const { logs, profile } = useMemberData();
  const { timeZone } = useProfile();
  const today = useToday();
  const refused = useStore(
    logs.versions,
    useShallow(() => logs.unsent().filter(({ unsent }) => unsent.refusal)),
  );
  const profileRefusal = useStore(profile.state, ({ refusal }) => refusal);

  return (
    <>
      {!!profileRefusal && (
        <Banner
          tone="danger"
          title="Your profile change was not saved."
          text={profileRefusal}
          action={
            <LinkButton text="OK" onPress={() => profile.state.setState({ refusal: undefined })} />
          }
        />
      )}
      {refused.length > 0 && (
        <Section title="Not accepted by the clinic">
          <RowCard>
            {refused.map(record => {
              const date = dateOfLog(record, timeZone);
              return (
                <ListRow
                  key={record.type + record.id}
                  title={kindOf(record.type).name}
                  detail={date && dayName(date, today)}
                  footer={<SyncMark entry={record} />}
                />
              );
            })}
          </RowCard>
        </Section>
      )}
    </>
  );
}
