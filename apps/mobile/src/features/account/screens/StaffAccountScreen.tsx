import { ROLE_NAMES } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Avatar, ListRow, RowCard, Screen } from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { Slot } from '../../../navigation/index.ts';
import { SignOutButton } from '../../auth/components/SignOutButton.tsx';

export function StaffAccountScreen(): ReactNode {
  const { role, displayName, email } = useSession().account;
  return (
    <Screen caption={ROLE_NAMES[role]} title="Account">
      <RowCard>
        <ListRow start={<Avatar name={displayName} />} title={displayName} detail={email} />
        <Slot name="staffAccountRows" />
      </RowCard>
      <SignOutButton />
    </Screen>
  );
}
