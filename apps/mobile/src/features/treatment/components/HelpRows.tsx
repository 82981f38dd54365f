import { dayName, symptomText } from '@stepwell/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactNode, useState } from 'react';
import {
  Card,
  Column,
  Icon,
  IconDisc,
  LinkButton,
  ListRow,
  Row,
  RowCard,
  Section,
  Tag,
  Text,
} from '../../../components/index.ts';
import { useLogs, useToday } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { CheckInSheet } from './CheckInSheet.tsx';
import { SupplyRow } from './SupplyRow.tsx';

export function UnwellCard(): ReactNode {
  const navigator = useNavigator();
  return (
    <Card tone="warning" onPress={() => navigator.navigate('FeelingUnwell')}>
      <Row gap="md">
        <IconDisc icon={HeartPulse} color="warning" />
        <Column grow>
          <Text weight="semibold">Feeling unwell?</Text>
          <Text variant="secondary" color="muted">
            Tell your doctor or get urgent help
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="faint" size={18} />
      </Row>
    </Card>
  );
}

export function BetweenDoses({ isOnMedicine }: { isOnMedicine: boolean }): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const [latest] = useLogs('symptom', { last: 1 });
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  return (
    <Section
      title="How it is going"
      action={
        latest && (
          <LinkButton
            text="See all"
            label="See all check-ins"
            onPress={() => navigator.navigate('CheckIns')}
          />
        )
      }
    >
      <RowCard>
        <ListRow
          title="Check in"
          detail={
            latest
              ? `${dayName(latest.date, today)}: ${symptomText(latest)}`
              : 'Side effects and appetite'
          }
          start={<IconDisc icon={ClipboardCheck} />}
          end={latest?.unsent && <Tag text="Not sent" tone="warning" icon={Clock} />}
          onPress={() => setIsCheckingIn(true)}
        />
        {isOnMedicine && <SupplyRow />}
      </RowCard>
      {isCheckingIn && <CheckInSheet onClose={() => setIsCheckingIn(false)} />}
    </Section>
  );
}
