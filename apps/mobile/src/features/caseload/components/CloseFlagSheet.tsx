import { firstName, type Flag, FlagResolution } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { Button, ChoiceField, FailureBanner, Sheet, toast } from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { ReasonField } from '../../treatment/components/ReasonField.tsx';
import { useCloseFlag } from '../hooks/useFlags.ts';

const WAITS = { '1': '1 day', '3': '3 days', '7': '1 week', '14': '2 weeks' };

const WORDS = {
  Resolve: {
    outcome: 'The flag returns only on new evidence.',
    usualNotes: ['Spoke by phone', 'Sent a message', 'No action needed'],
  },
  Snooze: {
    outcome: 'The flag returns if its cause is still there.',
    usualNotes: ['Waiting for a reply', 'For the next visit'],
  },
};

export interface Closing {
  flag: Flag;
  verb: keyof typeof WORDS;
}

export function CloseFlagSheet({
  member,
  flag,
  verb,
  onClose,
}: OfMember & Closing & { onClose: () => void }): ReactNode {
  const close = useCloseFlag(member.userId, flag.id);
  const [days, setDays] = useState<keyof typeof WAITS>('3');
  const isSnooze = verb === 'Snooze';
  const form = useSchemaForm(FlagResolution, { note: '' }, async ({ note }) => {
    await close(note, isSnooze ? Number(days) : undefined);
    onClose();
    toast(isSnooze ? `Snoozed for ${WAITS[days]}` : 'Flag resolved');
  });

  return (
    <Sheet
      title={`${verb} this flag`}
      caption={flag.text}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button text={`${verb} flag`} busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      {isSnooze && (
        <ChoiceField label="Snooze for" options={WAITS} value={days} onChange={setDays} />
      )}
      <ReasonField
        label="Note"
        multiline
        hint={`${firstName(member.displayName)} does not see this note. ${WORDS[verb].outcome}`}
        suggestions={WORDS[verb].usualNotes}
        {...form.field('note')}
      />
    </Sheet>
  );
}
