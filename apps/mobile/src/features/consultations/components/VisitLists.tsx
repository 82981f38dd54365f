import { type Consultation, isUpcomingVisit } from '@stepwell/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import {
  Card,
  EmptyState,
  LatestRows,
  Loaded,
  RowCard,
  Section,
  Text,
} from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { useConsultationsOf } from '../hooks/useConsultations.ts';
import { VisitRow } from './VisitRow.tsx';

interface VisitListsProps {
  memberId: string;
  /** What to do while there is none. */
  invitation: string;
  onPressOffer: (slot: Consultation) => void;
}

/** One member's consultations, for them or for their doctor. */
export function VisitLists({ memberId, invitation, onPressOffer }: VisitListsProps): ReactNode {
  const { now } = useMoment();
  return (
    <Loaded query={useConsultationsOf(memberId)}>
      {({ items }) => {
        if (items.length === 0)
          return <EmptyState icon={CalendarDays} title="No consultations yet" text={invitation} />;
        const offered = items.filter(
          ({ status, slotStart }) => status === 'offered' && now < slotStart,
        );
        const upcoming = items.filter(visit => isUpcomingVisit(visit, now));
        const past = items.filter(visit => visit.status !== 'offered' && !upcoming.includes(visit));
        return (
          <>
            {offered.length > 0 && (
              <Section title="Times on offer">
                <RowCard>
                  {offered.map(slot => (
                    <VisitRow key={slot.id} visit={slot} onPress={() => onPressOffer(slot)} />
                  ))}
                </RowCard>
              </Section>
            )}
            <Section title="Upcoming">
              <RowCard>
                {upcoming.map(visit => (
                  <VisitRow key={visit.id} visit={visit} />
                ))}
              </RowCard>
              {upcoming.length === 0 && (
                <Card>
                  <Text color="muted">Nothing is booked.</Text>
                </Card>
              )}
            </Section>
            <Section title="Past">
              <LatestRows
                items={past}
                noun="past consultations"
                renderRow={visit => <VisitRow key={visit.id} visit={visit} />}
              />
            </Section>
          </>
        );
      }}
    </Loaded>
  );
}
