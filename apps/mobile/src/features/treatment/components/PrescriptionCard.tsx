import { dayAndTime, doseText, type Prescription } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Button, Card, Column, Divider, IconDisc, Row, Text } from '../../../components/index.ts';
import type { DoseRequest } from '../hooks/useDoseForm.ts';
import { useLastTakenText } from '../hooks/useLastTakenText.ts';
import type { Treatment } from '../hooks/useTreatment.ts';
import { DoseWarnings } from './DoseWarnings.tsx';
import { directionsOf, medicineIcon } from './doseWords.ts';
import { ComingChange, StatusTag } from './PrescriptionStatus.tsx';

interface PrescriptionCardProps {
  treatment: Treatment;
  current: Prescription;
  onOpen: (request: DoseRequest) => void;
}

export function PrescriptionCard({ treatment, current, onOpen }: PrescriptionCardProps): ReactNode {
  const { coming, next, moment } = treatment;
  const lastTakenText = useLastTakenText(treatment);
  const log = (): void => onOpen({ status: 'taken' });
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={medicineIcon(current)} />
        <Column grow>
          <Row wrap justify="space-between">
            <Text variant="heading">{doseText(current)}</Text>
            <StatusTag version={current} today={moment.today} />
          </Row>
          <Text variant="secondary" color="muted">
            {directionsOf(current).join('\n')}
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
          {lastTakenText}
        </Text>
      </Column>
      {coming && <ComingChange version={coming} today={moment.today} />}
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
