import {
  dateIn,
  doseText,
  firstName,
  formatDate,
  intervalText,
  MEDICINE_ROUTE_NAMES,
  type Prescription,
  PRESCRIPTION_STATUS_NAMES,
  productFor,
  regimenText,
  shortDate,
} from '@stepwell/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { Banner, Card, Column, Row, Tag, Text } from '../../../components/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useAcknowledgedAt, useMembersMoment } from '../hooks/usePrescribing.ts';
import { PrescribeButton } from './PrescribeButton.tsx';
import { StatusTag } from './PrescriptionRow.tsx';

interface Props extends OfMember {
  current: Prescription;
  /** Differs from `current` while a change has yet to start. */
  latest: Prescription;
}

export function CurrentPrescription({ member, current, latest }: Props): ReactNode {
  const { today, timeZone } = useMembersMoment(member);
  const acknowledgedAt = useAcknowledgedAt(latest);
  const product = productFor(current);
  const doseDay =
    current.status === 'active' && current.frequencyDays % 7 === 0
      ? `, on ${formatDate(current.firstDoseOn, 'EEEE')}s`
      : '';
  const name = firstName(member.displayName);
  return (
    <Card>
      <Column gap="xxs">
        <Row>
          <Text variant="subtitle" role="heading" aria-level={2} grow>
            {doseText(current)}
          </Text>
          <StatusTag member={member} version={current} />
        </Row>
        <Text color="muted">{`${product ? MEDICINE_ROUTE_NAMES[product.route] : 'One dose'} ${intervalText(current.frequencyDays)}${doseDay}`}</Text>
      </Column>
      {latest !== current && (
        <Banner
          tone="accent"
          icon={CalendarClock}
          title={`From ${shortDate(latest.effectiveOn, today)}:`}
          text={
            latest.status === 'active'
              ? regimenText(latest)
              : PRESCRIPTION_STATUS_NAMES[latest.status]
          }
        />
      )}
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
