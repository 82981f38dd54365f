import { dayAndTime, type Flag } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { IconDisc, LinkButton, ListRow, Row, Text } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { space } from '../../../theme/index.ts';
import { useOpenFlagSubject } from '../hooks/useOpenFlagSubject.ts';
import type { Closing } from './CloseFlagSheet.tsx';
import { flagLook } from './flagLook.ts';

const VERBS = ['Snooze', 'Resolve'] as const;

export function FlagRow({
  memberId,
  flag,
  onChoose,
}: {
  memberId: string;
  flag: Flag;
  onChoose: (closing: Closing) => void;
}): ReactNode {
  const moment = useMoment();
  const { icon, tone } = flagLook(flag);
  const openSubject = useOpenFlagSubject(memberId, flag.kind);
  return (
    <ListRow title={flag.text} start={<IconDisc icon={icon} color={tone} size={32} />}>
      <Row wrap justify="space-between">
        <Text variant="secondary" color="muted">
          {dayAndTime(flag.raisedAt, moment)}
        </Text>
        <Row wrap gap="md" style={{ flexShrink: 1, marginVertical: -space.md }}>
          {openSubject && (
            <LinkButton text="Open" label={`Open: ${flag.text}`} onPress={openSubject} />
          )}
          {VERBS.map(verb => (
            <LinkButton
              key={verb}
              text={verb}
              label={`${verb}: ${flag.text}`}
              onPress={() => onChoose({ flag, verb })}
            />
          ))}
        </Row>
      </Row>
    </ListRow>
  );
}
