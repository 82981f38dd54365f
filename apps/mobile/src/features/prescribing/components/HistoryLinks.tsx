import { dateIn, formatDate } from '@stepwell/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { Button, Card, Column, IconDisc, ListRow, Row, Text } from '../../../components/index.ts';
import { useProfile } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useHistoryVersions } from '../hooks/useHistory.ts';

export function HistoryInvitation(): ReactNode {
  const navigator = useNavigator();
  const { userId, doctorName } = useProfile();
  if (useHistoryVersions(userId).data?.items.length !== 0) return null;
  return (
    <Card tone="accent">
      <Row gap="md">
        <IconDisc icon={ClipboardList} color="accent" />
        <Column grow gap="xxs">
          <Text variant="heading">Your medical history</Text>
          <Text variant="secondary" color="muted">
            {`A few questions help ${doctorName ?? 'your doctor'} treat you safely.`}
          </Text>
        </Column>
      </Row>
      <Button
        text="Answer the questions"
        look="plain"
        small
        onPress={() => navigator.navigate('MedicalHistory')}
      />
    </Card>
  );
}

export function HistorySettingsRow(): ReactNode {
  const navigator = useNavigator();
  const { userId, timeZone } = useProfile();
  const latest = useHistoryVersions(userId).data?.items.at(-1);
  return (
    <ListRow
      title="Medical history"
      detail={
        latest
          ? `Updated ${formatDate(dateIn(latest.createdAt, timeZone))}`
          : 'Conditions, medicines and allergies'
      }
      start={<IconDisc icon={ClipboardList} />}
      onPress={() => navigator.navigate('MedicalHistory')}
    />
  );
}
