import type { ReactNode } from 'react';
import { Avatar, Column, Row, Text } from '../../../components/index.ts';

export function Byline({ name, detail }: { name: string; detail: string }): ReactNode {
  return (
    <Row gap="md">
      <Avatar name={name} size={40} />
      <Column grow>
        <Text weight="semibold">{name}</Text>
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
