import { type Consultation, nextVisit, VISIT_MODE_NAMES } from '@stepwell/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { IconDisc, ListRow } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { type OfMember, useNavigator } from '../../../navigation/index.ts';
import { useConsultationsOf, useOwnConsultations } from '../hooks/useConsultations.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';
import { MODE_ICONS } from './modeIcons.ts';

function NextVisitRow({ visit }: { visit: Consultation }): ReactNode {
  const navigator = useNavigator();
  const words = useVisitWords();
  const status = words.status(visit).text.toLowerCase();
  return (
    <ListRow
      title={words.when(visit)}
      detail={[`${VISIT_MODE_NAMES[visit.mode]} consultation`, status, words.zone(visit)]
        .filter(Boolean)
        .join(' · ')}
      start={<IconDisc icon={MODE_ICONS[visit.mode]} color="steps" />}
      onPress={() => navigator.navigate('Consultation', { id: visit.id })}
    />
  );
}

export function TodayVisitRow(): ReactNode {
  const navigator = useNavigator();
  const own = useOwnConsultations().data?.items ?? [];
  const visit = nextVisit(own, useMoment().now);
  if (visit) return <NextVisitRow visit={visit} />;
  if (!own.some(({ status }) => status === 'offered')) return null;
  return (
    <ListRow
      title="Book a consultation"
      detail="Your doctor has offered you a time"
      start={<IconDisc icon={CalendarPlus} color="steps" />}
      onPress={() => navigator.navigate('BookConsultation')}
    />
  );
}

export function RecordVisitRow({ member }: OfMember): ReactNode {
  const visit = nextVisit(useConsultationsOf(member.userId).data?.items ?? [], useMoment().now);
  return visit ? <NextVisitRow visit={visit} /> : null;
}
