import type { DoctorIntroduction } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Avatar, Card, Column, Row, Text } from '../../../components/index.ts';

interface DoctorCardProps {
  doctor: DoctorIntroduction;
  minutes?: number;
}

export function DoctorCard({ doctor, minutes }: DoctorCardProps): ReactNode {
  const { displayName, qualifications, introduction } = doctor;
  return (
    <Card gap="sm">
      <Row gap="md">
        <Avatar name={displayName} />
        <Column grow gap="xxs">
          <Text weight="semibold">{displayName}</Text>
          <Text variant="secondary" color="muted">
            {['Your doctor', qualifications, minutes && `${minutes} min`]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
      </Row>
      {!!introduction && <Text variant="secondary">{introduction}</Text>}
    </Card>
  );
}
