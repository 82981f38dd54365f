import type { Thread } from '@stepwell/domain';
import Headset from 'lucide-react-native/icons/headset';
import Salad from 'lucide-react-native/icons/salad';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { Avatar, IconDisc } from '../../../components/index.ts';
import { size } from '../../../theme/index.ts';

const LOOKS = {
  doctor: { tone: 'accent', icon: Stethoscope },
  coach: { tone: 'success', icon: Salad },
  support: { tone: 'plan', icon: Headset },
} as const;

export function AnswererAvatar({ thread: { kind, staffName } }: { thread: Thread }): ReactNode {
  const { tone, icon } = LOOKS[kind];
  return staffName && kind !== 'support' ? (
    <Avatar name={staffName} tone={tone} />
  ) : (
    <IconDisc icon={icon} color={tone} size={size.touch} />
  );
}
