import { dayAndTime, type SupportNote, type Thread } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Card, Column, Loaded, Section, Text } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { useChatDetails } from '../hooks/useChatDetails.ts';

function Fact({ name, value }: { name: string; value: string | null }): ReactNode {
  return (
    <Column>
      <Text variant="caption" color="muted">
        {name}
      </Text>
      <Text variant="label" selectable>
        {value ?? 'None yet'}
      </Text>
    </Column>
  );
}

function Note({ note }: { note: SupportNote }): ReactNode {
  const byline = [note.authorName, dayAndTime(note.createdAt, useMoment())].join(' · ');
  return (
    <Card tone={note.forDoctor ? 'accent' : 'warning'} gap="xs">
      {note.forDoctor && (
        <Text variant="overline" color="accent">
          Sent to the doctor
        </Text>
      )}
      <Text selectable>{note.text}</Text>
      <Text variant="caption" color="muted">
        {byline}
      </Text>
    </Card>
  );
}

/** All that support may know of a member. */
export function ChatBackground({ thread }: { thread: Thread }): ReactNode {
  return (
    <Loaded query={useChatDetails(thread)} skeleton={[150, 90]}>
      {({ email, doctorName, coachName, notes }) => (
        <>
          <Section title="Member">
            <Card gap="sm">
              <Fact name="E-mail" value={email} />
              <Fact name="Doctor" value={doctorName} />
              <Fact name="Diet coach" value={coachName} />
            </Card>
          </Section>
          <Section title="Internal notes">
            {notes.map(note => (
              <Note key={note.id} note={note} />
            ))}
            {notes.length === 0 && (
              <Card>
                <Text color="muted">None yet. Leave one for whoever picks this chat up next.</Text>
              </Card>
            )}
          </Section>
        </>
      )}
    </Loaded>
  );
}
