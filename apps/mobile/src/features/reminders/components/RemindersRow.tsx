import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { IconDisc, ListRow } from '../../../components/index.ts';
import { useNavigator } from '../../../navigation/index.ts';

export function RemindersRow(): ReactNode {
  const navigator = useNavigator();
  return (
    <ListRow
      title="Reminders"
      detail="Notifications for doses, weigh-ins and water"
      start={<IconDisc icon={Bell} />}
      onPress={() => navigator.navigate('Reminders')}
    />
  );
}
