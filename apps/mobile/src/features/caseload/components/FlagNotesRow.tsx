import { dateIn, dayAndTime, type FlagNote, type Moment, shortDate } from '@stepwell/domain';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { type ReactNode, useState } from 'react';
import { IconDisc, LatestRows, ListRow, Sheet, Text } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';

function outcomeOf({ snoozedUntil, authorName, createdAt }: FlagNote, moment: Moment): string {
  const outcome = snoozedUntil
    ? `Snoozed until ${shortDate(dateIn(snoozedUntil, moment.timeZone), moment.today)}`
    : 'Resolved';
  return `${outcome} by ${authorName} · ${dayAndTime(createdAt, moment)}`;
}

export function FlagNotesRow({ notes }: { notes: FlagNote[] }): ReactNode {
  const moment = useMoment();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={`Resolved and snoozed · ${notes.length}`}
        start={<IconDisc icon={NotebookText} color="muted" size={32} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Resolved and snoozed" onClose={() => setOpen(false)}>
          <LatestRows
            items={notes}
            noun="notes"
            renderRow={note => (
              <ListRow key={note.id} title={note.flagText} detail={outcomeOf(note, moment)}>
                <Text selectable>{note.note}</Text>
              </ListRow>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
