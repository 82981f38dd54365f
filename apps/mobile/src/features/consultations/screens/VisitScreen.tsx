import { type ConsultationDetail, visitNoteKey } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Loaded, Screen, Section } from '../../../components/index.ts';
import { Slot, useParams } from '../../../navigation/index.ts';
import { useDraft } from '../../drafts/hooks/useDraft.ts';
import { NextSteps } from '../components/NextSteps.tsx';
import { NoteEditor } from '../components/NoteEditor.tsx';
import { SignedNote } from '../components/SignedNote.tsx';
import { SinceLastVisit } from '../components/SinceLastVisit.tsx';
import { VisitCard } from '../components/VisitCard.tsx';
import { OtherTimeSection, ReasonSection } from '../components/VisitSections.tsx';
import { useConsultation, useConsultationsOf } from '../hooks/useConsultations.ts';
import { useVisitedMember } from '../hooks/useRecordSince.ts';

interface BookedVisit {
  visit: ConsultationDetail;
  memberId: string;
}

function UnsignedNote({ visit, memberId }: BookedVisit): ReactNode {
  return (
    <Section title="Note">
      <Loaded query={useDraft(memberId, visitNoteKey(visit.id))} skeleton={[180, 120]}>
        {draft => <NoteEditor visit={visit} draft={draft} />}
      </Loaded>
    </Section>
  );
}

function VisitRecord({ visit, memberId }: BookedVisit): ReactNode {
  const consultations = useConsultationsOf(memberId);
  const { status } = visit;
  return (
    <Loaded query={useVisitedMember(memberId)}>
      {member => (
        <>
          <OtherTimeSection visit={visit} all={consultations.data?.items ?? []} />
          <ReasonSection visit={visit} />
          {(status === 'requested' || status === 'confirmed') && (
            <>
              <Loaded query={consultations} skeleton={[230]}>
                {({ items }) => <SinceLastVisit member={member} visit={visit} all={items} />}
              </Loaded>
              <Slot name="recordNotices" member={member} />
            </>
          )}
          {status === 'confirmed' && <UnsignedNote visit={visit} memberId={memberId} />}
          {status === 'done' && <SignedNote visit={visit} />}
          <NextSteps member={member} visit={visit} />
        </>
      )}
    </Loaded>
  );
}

/** The doctor's view: what to know before the visit, and the note after it. */
export function VisitScreen(): ReactNode {
  const query = useConsultation(useParams<'Consultation'>().id);
  const name = query.data?.memberName ?? undefined;
  return (
    <Screen title={name ?? 'Consultation'} caption={name && 'Consultation'}>
      <Loaded query={query} skeleton={[160, 96, 200]}>
        {visit => (
          <>
            <VisitCard visit={visit} />
            {!!visit.userId && <VisitRecord key={visit.id} visit={visit} memberId={visit.userId} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
