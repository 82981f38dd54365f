import {
  type CaseloadEntry,
  DAY_MS,
  dayName,
  daysBetween,
  msBetween,
  type PlainDate,
  shortDate,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { PersonRow, Row, Tag, Text } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { useIsWide } from '../../../theme/index.ts';
import { flagLook, syncText } from './flagLook.ts';

const FLAGS_SHOWN = 2;
/** A flag can quote a whole note, which the record shows in full. */
const PAST_TAG_LENGTH = /^(.{56}).{4,}$/su;

function lastLogText(date: PlainDate | null, today: PlainDate): string {
  if (!date) return 'None';
  return daysBetween(date, today) <= 1 ? dayName(date, today) : shortDate(date, today);
}

interface WorklistRowProps {
  entry: CaseloadEntry;
  isOpen: boolean;
  onOpen: (memberId: string) => void;
}

export function WorklistRow({ entry, isOpen, onOpen }: WorklistRowProps): ReactNode {
  const isWide = useIsWide();
  const moment = useMoment();
  // After this long without a sync, a missed dose may only be an unsynced one.
  const isStale = msBetween(entry.lastSyncedAt ?? moment.now, moment.now) > 2 * DAY_MS;
  const unshown = entry.flags.length - FLAGS_SHOWN;
  return (
    <PersonRow name={entry.displayName} isSelected={isOpen} onPress={() => onOpen(entry.userId)}>
      <Row wrap align="baseline" justify="space-between" style={{ rowGap: 0 }}>
        <Text weight="semibold">{entry.displayName}</Text>
        <Text variant="caption" color="muted">
          {!isWide && 'Last log '}
          <Text variant="caption" weight="medium">
            {lastLogText(entry.lastLogDate, moment.today)}
          </Text>
        </Text>
      </Row>
      {entry.flags.length > 0 && (
        <Row wrap gap="xs">
          {entry.flags.slice(0, FLAGS_SHOWN).map((flag, index) => (
            <Tag key={index} text={flag.text.replace(PAST_TAG_LENGTH, '$1…')} {...flagLook(flag)} />
          ))}
          {unshown > 0 && <Tag text={`+${unshown}`} />}
        </Row>
      )}
      <Text
        variant="caption"
        weight={isStale ? 'semibold' : 'regular'}
        color={isStale ? 'warning' : 'muted'}
      >
        {syncText(entry.lastSyncedAt, moment)}
      </Text>
    </PersonRow>
  );
}
