import { formatDate } from '@stepwell/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { Banner, Button, Row, RowCard, Screen, Section } from '../../../components/index.ts';
import { useToday } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { DiaryWeek } from '../components/DiaryWeek.tsx';
import { OfferSheet } from '../components/OfferSheet.tsx';
import { VisitRow } from '../components/VisitRow.tsx';
import { WaitingRequests } from '../components/WaitingRequests.tsx';
import { useHours, useUnsignedVisits } from '../hooks/useSchedule.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';

function UnsignedNotes(): ReactNode {
  const visits = useUnsignedVisits();
  const words = useVisitWords();
  if (visits.length === 0) return null;
  return (
    <Section title={`Notes to sign · ${visits.length}`}>
      <RowCard>
        {visits.map(visit => (
          <VisitRow
            key={visit.id}
            visit={visit}
            title={visit.memberName ?? ''}
            detail={words.when(visit)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function ScheduleScreen(): ReactNode {
  const navigator = useNavigator();
  const hasNoHours = useHours().data?.hours === null;
  const [offering, setOffering] = useState(false);
  return (
    <Screen title="Schedule" caption={formatDate(useToday(), 'EEEE d MMMM')}>
      <Row wrap>
        <Button
          text="Weekly hours"
          icon={CalendarClock}
          look={hasNoHours ? 'filled' : 'grey'}
          small
          grow
          onPress={() => navigator.navigate('WeeklyHours')}
        />
        <Button
          text="Offer slots"
          icon={CalendarPlus}
          look="grey"
          small
          grow
          onPress={() => setOffering(true)}
        />
      </Row>
      {hasNoHours && (
        <Banner
          tone="accent"
          icon={Info}
          text="Set your weekly hours, and your members can choose a time by themselves."
        />
      )}
      <WaitingRequests />
      <UnsignedNotes />
      <DiaryWeek />
      {offering && <OfferSheet onClose={() => setOffering(false)} />}
    </Screen>
  );
}
