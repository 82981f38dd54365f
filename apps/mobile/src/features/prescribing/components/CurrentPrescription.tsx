import { dateIn, doseText, firstName, type Prescription, shortDate } from '@stepwell/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { Card, Column, Row, Tag, Text } from '../../../components/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { directionsOf } from '../../treatment/components/doseWords.ts';
import { ComingChange, StatusTag } from '../../treatment/components/PrescriptionStatus.tsx';
import { useMembersMoment } from '../../treatment/hooks/useMembersMoment.ts';
import { useAcknowledgedAt } from '../hooks/usePrescribing.ts';
import { PrescribeButton } from './PrescribeButton.tsx';

interface Props extends OfMember {
  current: Prescription;
  /** Differs from `current` while a change has yet to start. */
  latest: Prescription;
}

export function CurrentPrescription({ member, current, latest }: Props): ReactNode {
  const { today, timeZone } = useMembersMoment(member);
  const acknowledgedAt = useAcknowledgedAt(latest);
  const name = firstName(member.displayName);
  return (
    <Card>
      <Column gap="xxs">
        <Row wrap justify="space-between">
          <Text variant="subtitle" role="heading" aria-level={2}>
            {doseText(current)}
          </Text>
          <StatusTag version={current} today={today} />
        </Row>
        <Text color="muted">{directionsOf(current).join(' · ')}</Text>
      </Column>
      {latest !== current && <ComingChange version={latest} today={today} />}
      <Row>
        {acknowledgedAt === null && (
          <Tag
            tone="warning"
            icon={EyeOff}
            text={`${name} has not acknowledged version ${latest.version}`}
          />
        )}
        {!!acknowledgedAt && (
          <Tag
            tone="success"
            icon={CheckCheck}
            text={`${name} acknowledged version ${latest.version} on ${shortDate(dateIn(acknowledgedAt, timeZone), today)}`}
          />
        )}
      </Row>
      <PrescribeButton member={member} />
    </Card>
  );
}
