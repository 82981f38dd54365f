import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, EmptyState, Screen, Skeleton } from '../../../components/index.ts';
import { useMemberData } from '../../../hooks/index.ts';
import { SignOutButton } from '../../auth/components/SignOutButton.tsx';

/** Shows once on a device, while the member's record is fetched. */
export function FirstSyncScreen(): ReactNode {
  const { sync } = useMemberData();
  const failed = useStore(sync.state, ({ failures }) => failures > 0);
  return (
    <Screen>
      {failed ? (
        <EmptyState
          icon={CloudOff}
          color="warning"
          title="Your record could not be fetched"
          text="Stepwell needs a connection once. After that it works offline."
        >
          <Button text="Try again" onPress={() => void sync.catchUp()} />
          <SignOutButton />
        </EmptyState>
      ) : (
        <Skeleton heights={[48, 120, 190, 120]} />
      )}
    </Screen>
  );
}
