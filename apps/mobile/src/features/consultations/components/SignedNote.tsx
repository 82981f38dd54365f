import { type ConsultationDetail, NewNoteAddition } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { FormSheet, LinkButton, Section, TextField } from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/index.ts';
import { useVisitMove } from '../hooks/useVisitMove.ts';
import type { VisitSheetProps } from '../types.ts';
import { SignedText, SummarySection } from './VisitSections.tsx';

function AdditionSheet({ visit, onClose }: VisitSheetProps): ReactNode {
  const add = useVisitMove('addToNote');
  const form = useSchemaForm(NewNoteAddition, { text: '' }, body =>
    add(visit.id, body).then(onClose),
  );
  return (
    <FormSheet
      title="Add to the note"
      caption="It is signed and dated, and cannot be changed."
      action="Sign addition"
      form={form}
      onClose={onClose}
    >
      <TextField label="Addition" multiline autoFocus {...form.field('text')} />
    </FormSheet>
  );
}

export function SignedNote({ visit }: { visit: ConsultationDetail }): ReactNode {
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Section
        title="Signed note"
        action={<LinkButton text="Add to the note" onPress={() => setAdding(true)} />}
      >
        <SignedText {...visit} text={visit.notes ?? 'Not attended.'} />
      </Section>
      {visit.additions.length > 0 && (
        <Section title="Additions">
          {visit.additions.map(addition => (
            <SignedText key={addition.id} {...addition} />
          ))}
        </Section>
      )}
      <SummarySection visit={visit} title="Summary for the member" />
      {adding && <AdditionSheet visit={visit} onClose={() => setAdding(false)} />}
    </>
  );
}
