import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Overlays } from '../components/index.ts';
import { useAuth } from '../features/auth/hooks/useAuth.ts';
import { SignInFlow } from '../features/auth/screens/SignInFlow.tsx';
import { FirstSyncScreen } from '../features/logs/screens/FirstSyncScreen.tsx';
import { OnboardingFlow } from '../features/profile/screens/OnboardingFlow.tsx';
import { SessionContext, useMemberData } from '../hooks/index.ts';
import { RootNavigator } from '../navigation/RootNavigator.tsx';

function MemberGate(): ReactNode {
  const { profile, sync } = useMemberData();
  const onboarded = useStore(profile.state, state => state.profile && true);
  const hasHistory = useStore(sync.state, state => state.hasHistory);
  if (onboarded === null) return <OnboardingFlow />;
  // Half a history would show doses as missed that were taken.
  return onboarded && hasHistory ? <RootNavigator /> : <FirstSyncScreen />;
}

/** Picks what shows: sign-in, onboarding, or the role's own screens. */
export function Gate(): ReactNode {
  const session = useStore(useAuth().state, state => state.session);
  const signedIn = session?.member ? <MemberGate /> : <RootNavigator />;
  return (
    <SessionContext key={session?.account.userId} value={session}>
      {session ? (
        <QueryClientProvider client={session.queries}>{signedIn}</QueryClientProvider>
      ) : (
        <SignInFlow />
      )}
      <Overlays />
    </SessionContext>
  );
}
