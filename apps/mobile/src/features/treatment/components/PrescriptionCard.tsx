import {
  dayAndTime,
  doseText,
  MEDICINE_ROUTE_NAMES,
  type Prescription,
  productFor,
  shortDate,
} from '@stepwell/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  Card,
  Column,
  Divider,
  IconDisc,
  Row,
  Tag,
  Text,
} from '../../../components/index.ts';
import type { DoseRequest } from '../hooks/useDoseForm.ts';
import type { Treatment } from '../hooks/useTreatment.ts';
import { DoseWarnings } from './DoseWarnings.tsx';
import { lastTakenText, medicineIcon, rhythmText, termsText } from './doseWords.ts';

const STATUS_TAGS = {
  active: { text: 'Active', tone: 'success' },
  paused: { text: 'Paused', tone: 'warning' },
  ended: { text: 'Ended', tone: 'muted' },
} as const;

interface PrescriptionCardProps {
  treatment: Treatment;
  current: Prescription;
  onOpen: (request: DoseRequest) => void;
}

export function PrescriptionCard({ treatment, current, onOpen }: PrescriptionCardProps): ReactNode {
  const { coming, doses, next, moment } = treatment;
  const route = productFor(current)?.route;
  const log = (): void => onOpen({ status: 'taken' });
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={medicineIcon(current)} />
        <Column grow>
          <Row>
            <Text variant="heading" grow>
              {doseText(current)}
            </Text>
            <Tag {...STATUS_TAGS[current.status]} />
          </Row>
          <Text variant="secondary" color="muted">
            {[rhythmText(current), route && MEDICINE_ROUTE_NAMES[route]].filter(Boolean).join('\n')}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Column gap="xxs">
        <Row wrap justify="space-between">
          <Text variant="overline" color="muted">
            Next dose
          </Text>
          <Text variant="subtitle">{next ? dayAndTime(next.dueAt, moment) : 'None due'}</Text>
        </Row>
        <Text variant="secondary" color="muted" align="right">
          {lastTakenText(doses, moment)}
        </Text>
      </Column>
      {coming && (
        <Banner
          tone="accent"
          icon={CalendarClock}
          title={`From ${shortDate(coming.effectiveOn, moment.today)}:`}
          text={termsText(coming)}
        />
      )}
      <DoseWarnings treatment={treatment} />
      {current.status === 'active' && next ? (
        <Row>
          <Button text="Log dose" grow onPress={log} />
          <Button
            text="Skip"
            look="grey"
            onPress={() => onOpen({ status: 'skipped', dose: next })}
          />
        </Row>
      ) : (
        <Button text="Log a dose I took" look="grey" small onPress={log} />
      )}
    </Card>
  );
}
