import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { IconDisc, ListRow } from '../../../components/index.ts';
import { useNavigator } from '../../../navigation/index.ts';

export function ImportRow(): ReactNode {
  const navigator = useNavigator();
  return (
    <ListRow
      start={<IconDisc icon={FileUp} />}
      title="Import weight history"
      detail="From another app or a spreadsheet"
      onPress={() => navigator.navigate('ImportWeights')}
    />
  );
}
