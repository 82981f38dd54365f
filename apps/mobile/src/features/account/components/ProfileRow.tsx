import { heightText, weightText } from '@stepwell/domain';
import Clock from 'lucide-react-native/icons/clock';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconDisc, ListRow, Row, Tag } from '../../../components/index.ts';
import { useMemberData, useProfile } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';

export function ProfileRow(): ReactNode {
  const navigator = useNavigator();
  const { heightCm, startWeightKg, units } = useProfile();
  const unsent = useStore(useMemberData().profile.state, state => state.unsent);
  return (
    <ListRow
      title="Edit profile"
      detail={`${heightText(heightCm, units)} · started at ${weightText(startWeightKg, units)}`}
      start={<IconDisc icon={UserPen} color="weight" />}
      onPress={() => navigator.navigate('EditProfile')}
    >
      {unsent && (
        <Row>
          <Tag text="Pending" tone="warning" icon={Clock} />
        </Row>
      )}
    </ListRow>
  );
}
