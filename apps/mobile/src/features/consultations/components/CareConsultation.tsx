import { isUpcomingVisit, nextVisit } from '@stepwell/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import {
  Banner,
  Card,
  LinkButton,
  Loaded,
  OnlineButton,
  Row,
  Section,
  Text,
  Touchable,
} from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useOwnConsultations } from '../hooks/useConsultations.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';
import { CancellationNotice } from './CancellationNotice.tsx';
import { JoinButton } from './VisitButtons.tsx';
import { VisitHeading } from './VisitHeading.tsx';

export function CareConsultation(): ReactNode {
  const navigator = useNavigator();
  const { now } = useMoment();
  const words = useVisitWords();
  const book = (): void => navigator.navigate('BookConsultation');
  return (
    <Section
      title="Upcoming consultation"
      action={
        <LinkButton
          text="See all"
          label="See all consultations"
          onPress={() => navigator.navigate('Consultations')}
        />
      }
    >
      <CancellationNotice />
      <Loaded query={useOwnConsultations()} skeleton={[148]}>
        {({ items }) => {
          const visit = nextVisit(items, now);
          if (!visit) {
            return (
              <Card>
                <Text color="muted">
                  {items.some(({ status }) => status === 'offered')
                    ? 'Your doctor has offered you a time.'
                    : 'Nothing is booked. Meet your doctor by video or phone.'}
                </Text>
                <OnlineButton text="Book a consultation" icon={CalendarPlus} small onPress={book} />
              </Card>
            );
          }
          return (
            <Card>
              <Touchable
                namedByContent
                onPress={() => navigator.navigate('Consultation', { id: visit.id })}
              >
                <VisitHeading visit={visit} />
              </Touchable>
              {items
                .filter(
                  other =>
                    other !== visit && other.status === 'requested' && isUpcomingVisit(other, now),
                )
                .map(request => (
                  <Banner
                    key={request.id}
                    icon={CalendarClock}
                    text={`${request.replacesId ? 'New time' : 'Also'} requested: ${words.when(request)}`}
                  />
                ))}
              <Row wrap>
                {!!visit.link && <JoinButton link={visit.link} small grow />}
                <OnlineButton text="Book another" look="grey" small grow onPress={book} />
              </Row>
            </Card>
          );
        }}
      </Loaded>
    </Section>
  );
}
