import {
  type CancelCause,
  canMoveVisit,
  type Consultation,
  type Instant,
  isUpcomingVisit,
} from '@stepwell/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Card,
  EmptyState,
  Loaded,
  OnlineButton,
  Row,
  Screen,
  Skeleton,
  Text,
} from '../../../components/index.ts';
import { useMoment, useOnline } from '../../../hooks/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { CancelSheet } from '../components/CancelSheet.tsx';
import { JoinButton, LinkText } from '../components/VisitButtons.tsx';
import { VisitHeading } from '../components/VisitHeading.tsx';
import { OtherTimeSection, ReasonSection, SummarySection } from '../components/VisitSections.tsx';
import { useAddToCalendar } from '../hooks/useAddToCalendar.ts';
import { useOwnConsultations } from '../hooks/useConsultations.ts';

const WHY_CANCELLED: Record<CancelCause, string> = {
  by_member: 'You cancelled this consultation.',
  by_doctor: 'Your doctor had to cancel.',
  declined: 'Your doctor cannot make this time.',
  expired: 'We are sorry: this request was not answered in time.',
  rescheduled: 'You moved this consultation to another time.',
  doctor_changed: 'The clinic had to cancel.',
};

function explanationOf(visit: Consultation, now: Instant): string | undefined {
  const { status, cancelCause, outcome, summary } = visit;
  const isUpcoming = isUpcomingVisit(visit, now);
  if (cancelCause) return WHY_CANCELLED[cancelCause];
  if (outcome === 'not_attended') return 'Your doctor did not meet you at this time.';
  if (outcome) return summary ? undefined : 'Your doctor left no summary of this visit.';
  if (status === 'offered') return 'Your doctor is keeping this time for you.';
  if (status === 'requested')
    return isUpcoming ? 'The link appears here once your doctor confirms.' : WHY_CANCELLED.expired;
  return isUpcoming ? undefined : 'Your doctor’s summary will appear here.';
}

function OwnVisit({ visit, all }: { visit: Consultation; all: Consultation[] }): ReactNode {
  const navigator = useNavigator();
  const { now } = useMoment();
  const online = useOnline();
  const addToCalendar = useAddToCalendar();
  const [cancelling, setCancelling] = useState(false);
  const { id, link, status, cancelCause, cancelReason, replacesId } = visit;
  const isUpcoming = isUpcomingVisit(visit, now);
  const explanation = explanationOf(visit, now);
  const bookAgain = (): void =>
    navigator.navigate(
      'BookConsultation',
      status === 'offered' ? { slotId: id } : replacesId ? { replacesId } : undefined,
    );

  return (
    <>
      <Card>
        <VisitHeading visit={visit} />
        {!!explanation && <Text color="muted">{explanation}</Text>}
        {!!cancelReason && <Text>{`“${cancelReason}”`}</Text>}
        {isUpcoming && !!link && (
          <>
            <JoinButton link={link} />
            <LinkText link={link} />
            <Button
              text="Add to calendar"
              icon={CalendarPlus}
              look="tinted"
              small
              onPress={() => addToCalendar(visit)}
            />
          </>
        )}
      </Card>
      <OtherTimeSection visit={visit} all={all} />
      <SummarySection visit={visit} title="Your doctor’s summary" />
      <ReasonSection visit={visit} />
      <Row wrap>
        {canMoveVisit(visit, 'reschedule', 'member', now) && (
          <OnlineButton
            text="Reschedule"
            look="grey"
            grow
            onPress={() => navigator.navigate('BookConsultation', { replacesId: id })}
          />
        )}
        {canMoveVisit(visit, 'cancel', 'member', now) && (
          <Button
            text={status === 'requested' ? 'Cancel request' : 'Cancel consultation'}
            look="danger"
            grow
            disabled={!online}
            onPress={() => setCancelling(true)}
          />
        )}
        {!isUpcoming && cancelCause !== 'rescheduled' && (
          <OnlineButton
            text={status === 'offered' ? 'Request this time' : 'Book another time'}
            look="tinted"
            grow
            onPress={bookAgain}
          />
        )}
      </Row>
      {cancelling && <CancelSheet visit={visit} onClose={() => setCancelling(false)} />}
    </>
  );
}

/** The member's view. It comes from their list, which the phone keeps, so it shows offline too. */
export function ConsultationScreen(): ReactNode {
  const { id } = useParams<'Consultation'>();
  const own = useOwnConsultations();
  return (
    <Screen title="Consultation">
      <Loaded query={own} skeleton={[200, 96]}>
        {({ items }) => {
          const visit = items.find(candidate => candidate.id === id);
          if (visit) return <OwnVisit visit={visit} all={items} />;
          if (own.isFetching) return <Skeleton />;
          return (
            <EmptyState
              icon={CalendarX}
              title="This consultation is not here"
              text="Yours are listed on the Care tab."
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
