import { dayAndTime, type Flag } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Button, Card, Column, IconDisc, Row, Text } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { flagLook } from './flagLook.ts';

interface UrgentFlagCardProps extends OfMember {
  flag: Flag;
  onResolve: () => void;
}

export function UrgentFlagCard({ flag, onResolve }: UrgentFlagCardProps): ReactNode {
  const moment = useMoment();
  return (
    <Card tone="danger">
      <Row gap="md">
        <IconDisc icon={flagLook(flag).icon} color="danger" />
        <Column grow gap="xxs">
          <Text variant="overline" color="danger">
            {`Urgent · ${dayAndTime(flag.raisedAt, moment)}`}
          </Text>
          <Text variant="heading">{flag.text}</Text>
        </Column>
      </Row>
      <Row wrap>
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
