import type { RedFlag } from '@stepwell/domain';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Card, Column, dial, IconDisc, Row, Text } from '../../../components/index.ts';
import { useClinic } from '../../../hooks/index.ts';

const LINES = {
  emergency: {
    title: 'Call emergency services',
    icon: Siren,
    tone: 'danger',
    unknown: 'Dial your local emergency number',
  },
  clinic: {
    title: 'Call the clinic',
    icon: Phone,
    tone: 'accent',
    unknown: 'Dial the number that the clinic gave you',
  },
} as const;

/** Shows its number too, for dialling from another phone. */
export function CallButton({ whom }: { whom: RedFlag['call'] }): ReactNode {
  const clinic = useClinic();
  const number =
    whom === 'emergency' ? clinic?.emergencyPhone : (clinic?.phone ?? clinic?.supportPhone);
  const { title, icon, tone, unknown } = LINES[whom];
  return (
    <Card tone={tone} onPress={number ? () => void dial(number) : undefined}>
      <Row gap="md">
        <IconDisc icon={icon} color={tone} />
        <Column grow>
          <Text variant="heading" color={tone}>
            {title}
          </Text>
          <Text>{number ?? unknown}</Text>
        </Column>
      </Row>
    </Card>
  );
}
