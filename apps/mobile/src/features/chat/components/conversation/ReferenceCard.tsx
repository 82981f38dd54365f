import type { MessageCard } from '@stepwell/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Salad from 'lucide-react-native/icons/salad';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  type Glyph,
  Icon,
  IconDisc,
  Row,
  Text,
} from '../../../../components/index.ts';
import { type ColorName, space } from '../../../../theme/index.ts';
import { useCardTargets } from '../../hooks/useCardTargets.ts';

export const CARD_STYLES: Record<
  MessageCard['kind'],
  { name: string; icon: Glyph; color: ColorName }
> = {
  prescription: { name: 'Prescription', icon: Syringe, color: 'brand' },
  care_plan: { name: 'Care plan', icon: ClipboardList, color: 'plan' },
  diet_plan: { name: 'Diet plan', icon: Salad, color: 'success' },
  consultation: { name: 'Consultation', icon: CalendarDays, color: 'steps' },
};

export function ReferenceCard({
  card,
  memberId,
}: {
  card: MessageCard;
  memberId: string;
}): ReactNode {
  const target = useCardTargets(memberId)[card.kind].find(
    candidate => candidate.card.id === card.id,
  );
  const { name, icon, color } = CARD_STYLES[card.kind];
  return (
    <Card onPress={target?.open} style={styles.card}>
      <Row gap="md">
        <IconDisc icon={icon} color={color} size={36} />
        <Column grow>
          <Text variant="label" weight="semibold">
            {target?.title ?? name}
          </Text>
          <Text variant="caption" color="muted">
            {target?.detail ?? 'Linked from the record'}
          </Text>
        </Column>
        {target && <Icon icon={ChevronRight} color="accent" size={18} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: 290, maxWidth: '100%', flexShrink: 1, padding: space.md },
});
