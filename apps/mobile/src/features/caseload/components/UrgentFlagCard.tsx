import { dayAndTime, type Flag, urgentSymptomFinding } from '@stepwell/domain';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Button, Card, Column, dial, IconDisc, Row, Text } from '../../../components/index.ts';
import { useMemberLogs, useMoment, useSession } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useMarkOpened, useMemberPhone } from '../hooks/useFlags.ts';
import { flagLook } from './flagLook.ts';

function CallButton({ member }: OfMember): ReactNode {
  const phone = useMemberPhone(member.userId);
  const markOpened = useMarkOpened(member.userId);
  if (phone === null) {
    return (
      <Text variant="secondary" selectable style={{ width: '100%' }}>
        {`No number to call: the medical history is unanswered. E-mail: ${member.email}`}
      </Text>
    );
  }
  return (
    <Button
      text={phone ? `Call ${phone}` : 'Call'}
      icon={Phone}
      small
      grow
      disabled={!phone}
      onPress={() => {
        markOpened();
        if (phone) void dial(phone);
      }}
    />
  );
}

interface UrgentFlagCardProps extends OfMember {
  flag: Flag;
  onResolve: () => void;
}

export function UrgentFlagCard({ member, flag, onResolve }: UrgentFlagCardProps): ReactNode {
  const moment = useMoment();
  const { role } = useSession().account;
  const report = useMemberLogs(member.userId, 'symptom').data?.findLast(
    checkIn => checkIn.note && urgentSymptomFinding(checkIn).text === flag.text,
  );
  return (
    <Card tone="danger">
      <Row gap="md">
        <IconDisc icon={flagLook(flag).icon} color="danger" />
        <Column grow gap="xxs">
          <Text variant="overline" color="danger">
            {`Urgent · ${dayAndTime(flag.raisedAt, moment)}`}
          </Text>
          <Text variant="heading">{flag.text}</Text>
          {report && <Text>{`“${report.note}”`}</Text>}
        </Column>
      </Row>
      <Row wrap>
        {role === 'doctor' && <CallButton member={member} />}
        <Button
          text="Resolve"
          label={`Resolve: ${flag.text}`}
          look="plain"
          small
          grow
          onPress={onResolve}
        />
      </Row>
    </Card>
  );
}
