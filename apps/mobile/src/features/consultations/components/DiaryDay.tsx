import { type Consultation, countOf, dayName, type PlainDate, wallClock } from '@stepwell/domain';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import {
  Chip,
  IconDisc,
  ListRow,
  Row,
  RowCard,
  Section,
  Sheet,
  Text,
} from '../../../components/index.ts';
import { useMoment, useSession } from '../../../hooks/index.ts';
import { space } from '../../../theme/index.ts';
import { useWithdrawSlot } from '../hooks/useWithdrawSlot.ts';
import { VisitRow } from './VisitRow.tsx';

/** One day of the doctor's Schedule: its bookings, and the slots that are still open. */
export function DiaryDay({ date, items }: { date: PlainDate; items: Consultation[] }): ReactNode {
  const { today, timeZone } = useMoment();
  const { account } = useSession();
  const withdraw = useWithdrawSlot();
  const [showsSlots, setShowsSlots] = useState(false);
  const held = items.filter(({ userId }) => userId);
  const open = items.filter(({ userId, status }) => !userId && status === 'offered');
  const timeOf = ({ slotStart }: Consultation): string => wallClock(slotStart, timeZone).time;
  const coveredName = ({ doctorId, doctorName }: Consultation): string | undefined =>
    doctorId === account.userId ? undefined : `For ${doctorName}`;

  return (
    <Section title={dayName(date, today)}>
      {held.length + open.length === 0 && (
        <Text variant="secondary" color="muted" style={{ paddingHorizontal: space.xs }}>
          No visits and no open slots
        </Text>
      )}
      <RowCard>
        {held.map(visit => (
          <VisitRow
            key={visit.id}
            visit={visit}
            title={`${timeOf(visit)} · ${visit.memberName}`}
            detail={coveredName(visit)}
            onPress={visit.status === 'offered' ? () => withdraw(visit) : undefined}
          />
        ))}
        {open[0] && (
          <ListRow
            title={countOf(open.length, 'open slot')}
            detail={`From ${timeOf(open[0])}`}
            start={<IconDisc icon={Clock} />}
            onPress={() => setShowsSlots(true)}
          />
        )}
      </RowCard>
      {showsSlots && (
        <Sheet
          title="Open slots"
          caption={dayName(date, today)}
          onClose={() => setShowsSlots(false)}
        >
          <Text color="muted">{open[0] ? 'Choose a slot to withdraw it.' : 'None is left.'}</Text>
          <Row wrap style={{ rowGap: 0 }}>
            {open.map(slot => (
              <Chip
                key={slot.id}
                role="button"
                text={[timeOf(slot), coveredName(slot)].filter(Boolean).join(' · ')}
                onPress={() => withdraw(slot)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </Section>
  );
}
