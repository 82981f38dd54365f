import { type Consultation, dayAndTime, type Instant, VISIT_TOPIC_NAMES } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Card, RowCard, Section, Text } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { VisitRow } from './VisitRow.tsx';

interface OfVisit {
  visit: Consultation;
}

interface SignedTextProps {
  text: string;
  signedBy: string | null;
  signedAt: Instant | null;
}

export function SignedText({ text, signedBy, signedAt }: SignedTextProps): ReactNode {
  const moment = useMoment();
  return (
    <Card gap="sm">
      <Text variant="body" selectable>
        {text}
      </Text>
      {!!signedAt && (
        <Text variant="caption" color="muted">
          {`${signedBy} · ${dayAndTime(signedAt, moment)}`}
        </Text>
      )}
    </Card>
  );
}

export function ReasonSection({ visit: { topic, reason } }: OfVisit): ReactNode {
  if (!topic && !reason) return null;
  return (
    <Section title="Reason and questions">
      <Card gap="xs">
        {!!topic && <Text weight="semibold">{VISIT_TOPIC_NAMES[topic]}</Text>}
        {!!reason && <Text selectable>{reason}</Text>}
      </Card>
    </Section>
  );
}

export function SummarySection({ visit, title }: OfVisit & { title: string }): ReactNode {
  if (!visit.summary) return null;
  return (
    <Section title={title}>
      <SignedText {...visit} text={visit.summary} />
    </Section>
  );
}

/** The other half of a reschedule, while it stands. `all` are the member's consultations. */
export function OtherTimeSection({ visit, all }: OfVisit & { all: Consultation[] }): ReactNode {
  const standing = all.filter(({ status }) => status !== 'cancelled');
  const newer = standing.find(({ replacesId }) => replacesId === visit.id);
  const older = standing.find(({ id }) => visit.status === 'requested' && id === visit.replacesId);
  const other = newer ?? older;
  if (!other) return null;
  return (
    <Section title={newer ? 'New time' : 'Replaces, once confirmed'}>
      <RowCard>
        <VisitRow visit={other} />
      </RowCard>
    </Section>
  );
}
