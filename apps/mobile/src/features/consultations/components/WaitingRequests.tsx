import { type Consultation, VISIT_MODE_NAMES, VISIT_TOPIC_NAMES } from '@stepwell/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import {
  Avatar,
  Column,
  ListRow,
  Loaded,
  Row,
  RowCard,
  Section,
  Tag,
  Text,
} from '../../../components/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { radius, space, useColors } from '../../../theme/index.ts';
import { useWaitingRequests } from '../hooks/useSchedule.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';
import { AnswerButtons, AnswerSheets, type OpenAnswer } from './AnswerSheets.tsx';
import { MODE_ICONS } from './modeIcons.ts';

function RequestRow({ visit, open }: { visit: Consultation; open: OpenAnswer }): ReactNode {
  const navigator = useNavigator();
  const words = useVisitWords();
  const backgroundColor = useColors().input;
  const { id, mode, topic, reason, replacesId } = visit;
  const name = visit.memberName ?? '';
  return (
    <ListRow
      title={name}
      detail={[words.when(visit), words.zone(visit)].filter(Boolean).join(' · ')}
      start={<Avatar name={name} tone="muted" />}
      onPress={() => navigator.navigate('Consultation', { id })}
      footer={
        <Column gap="md" style={{ paddingBottom: space.lg }}>
          {!!reason && (
            <Column style={{ padding: space.md, borderRadius: radius.input, backgroundColor }}>
              <Text variant="secondary" numberOfLines={3}>{`“${reason}”`}</Text>
            </Column>
          )}
          <AnswerButtons visit={visit} open={open} />
        </Column>
      }
    >
      <Row wrap gap="xs">
        <Tag text={VISIT_MODE_NAMES[mode]} icon={MODE_ICONS[mode]} />
        {!!topic && (
          <Tag
            text={VISIT_TOPIC_NAMES[topic]}
            tone={topic === 'side_effects' ? 'warning' : 'muted'}
          />
        )}
        {!!replacesId && <Tag text="Reschedule" tone="accent" icon={CalendarClock} />}
      </Row>
    </ListRow>
  );
}

export function WaitingRequests(): ReactNode {
  const waiting = useWaitingRequests();
  return (
    <AnswerSheets>
      {open => (
        <Loaded query={waiting} skeleton={[140]}>
          {requests =>
            requests.length > 0 && (
              <Section title={`Requests waiting · ${requests.length}`}>
                <RowCard>
                  {requests.map(request => (
                    <RequestRow key={request.id} visit={request} open={open} />
                  ))}
                </RowCard>
              </Section>
            )
          }
        </Loaded>
      )}
    </AnswerSheets>
  );
}
