import {
  type Consultation,
  dayName,
  daysBetween,
  formatDate,
  type PlainDate,
  slotMinutesOf,
  VISIT_MODE_NAMES,
  wallClock,
} from '@stepwell/domain';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { Column, Icon, Row, Tag, Text } from '../../../components/index.ts';
import { useMoment, useSession } from '../../../hooks/index.ts';
import { radius, space, useColors } from '../../../theme/index.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';

function DateLeaf({ date }: { date: PlainDate }): ReactNode {
  const backgroundColor = useColors().accentTint;
  return (
    <Column
      align="center"
      style={{ minWidth: 56, padding: space.sm, borderRadius: radius.input, backgroundColor }}
    >
      <Text variant="overline" color="accent">
        {formatDate(date, 'MMM')}
      </Text>
      <Text variant="subtitle" color="accent">
        {formatDate(date, 'd')}
      </Text>
    </Column>
  );
}

/** When a consultation is, how it is held and where it stands. It belongs at the top of a card. */
export function VisitHeading({ visit }: { visit: Consultation }): ReactNode {
  const { today, timeZone } = useMoment();
  const words = useVisitWords();
  const isOwn = useSession().account.userId === visit.doctorId;
  const { date, time } = wallClock(visit.slotStart, timeZone);
  const isNear = Math.abs(daysBetween(today, date)) <= 1;
  const doctorName = visit.coverName
    ? `${visit.coverName}, covering for ${visit.doctorName}`
    : visit.doctorName;
  const how = `${VISIT_MODE_NAMES[visit.mode]}${isOwn && !visit.coverName ? '' : ` with ${doctorName}`}`;
  const zones = words.bothZones(visit);
  return (
    <Column gap="md">
      <Row gap="md">
        <DateLeaf date={date} />
        <Column grow gap="xs">
          <Row wrap justify="space-between" gap="xs">
            <Text variant="heading">
              {`${isNear ? dayName(date, today) : formatDate(date, 'EEEE')}, ${time}`}
            </Text>
            <Tag {...words.status(visit)} />
          </Row>
          <Text variant="secondary" color="muted">
            {`${how} · ${slotMinutesOf(visit)} min`}
          </Text>
        </Column>
      </Row>
      {!!zones && (
        <Row>
          <Icon icon={Globe} color="muted" size={14} />
          <Text variant="caption" color="muted" grow>
            {zones}
          </Text>
        </Row>
      )}
    </Column>
  );
}
