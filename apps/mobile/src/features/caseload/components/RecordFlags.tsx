import { type ReactNode, useState } from 'react';
import { Loaded, RowCard, Section, Text } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useFlagNotes, useRecordFlags } from '../hooks/useFlags.ts';
import { CloseFlagSheet, type Closing } from './CloseFlagSheet.tsx';
import { syncText } from './flagLook.ts';
import { FlagNotesRow } from './FlagNotesRow.tsx';
import { FlagRow } from './FlagRow.tsx';
import { UrgentFlagCard } from './UrgentFlagCard.tsx';

/** Why this member needs attention, at the top of their record. */
export function RecordFlags({ member }: OfMember): ReactNode {
  const moment = useMoment();
  const flags = useRecordFlags(member.userId);
  const notes = useFlagNotes(member.userId).data?.items ?? [];
  const [closing, setClosing] = useState<Closing>();
  return (
    <>
      <Loaded query={flags} skeleton={[24]}>
        {({ items, lastSyncedAt }) => (
          <Section
            title={items.length > 0 ? `Flags · ${items.length}` : 'No flags'}
            action={
              <Text variant="caption" color="muted">
                {syncText(lastSyncedAt, moment)}
              </Text>
            }
          >
            {items
              .filter(({ urgency }) => urgency === 'urgent')
              .map(flag => (
                <UrgentFlagCard
                  key={flag.id}
                  member={member}
                  flag={flag}
                  onResolve={() => setClosing({ flag, verb: 'Resolve' })}
                />
              ))}
            <RowCard>
              {items
                .filter(({ urgency }) => urgency !== 'urgent')
                .map(flag => (
                  <FlagRow
                    memberId={member.userId}
                    key={flag.id}
                    flag={flag}
                    onChoose={setClosing}
                  />
                ))}
              {notes.length > 0 && <FlagNotesRow notes={notes} />}
            </RowCard>
          </Section>
        )}
      </Loaded>
      {closing && (
        <CloseFlagSheet member={member} {...closing} onClose={() => setClosing(undefined)} />
      )}
    </>
  );
}
