import { ROLE_NAMES } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { Slot } from '../../../navigation/index.ts';
import { SignOutButton } from '../../auth/components/SignOutButton.tsx';
import { IdentityCard } from '../components/IdentityCard.tsx';

export function StaffAccountScreen(): ReactNode {
  const { role, displayName, email } = useSession().account;
  return (
    <Screen caption={ROLE_NAMES[role]} title="Account">
      <IdentityCard displayName={displayName} email={email}>
        <Slot name="staffAccountRows" />
      </IdentityCard>
      <SignOutButton />
    </Screen>
  );
}
