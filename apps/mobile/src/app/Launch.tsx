import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button, confirm, EmptyState, LinkButton, Overlays, Screen } from '../components/index.ts';
import { AuthContext } from '../features/auth/hooks/useAuth.ts';
import { Auth } from '../features/auth/service/auth.ts';
import { usePorts } from '../hooks/index.ts';
import { CrashScreen } from './CrashScreen.tsx';
import { features } from './features.ts';
import { Gate } from './Gate.tsx';

/** Opens the device's storage, which everything else needs. */
export function Launch(): ReactNode {
  const ports = usePorts();
  const [auth, setAuth] = useState<Auth | 'locked'>();
  const open = useCallback(
    () => void Auth.restore(ports, features).then(setAuth, () => setAuth('locked')),
    [ports],
  );
  useEffect(open, [open]);
  // Android can recreate the activity, and with it this tree, while the JavaScript runtime lives on.
  useEffect(() => (auth instanceof Auth ? () => auth.closeSession() : undefined), [auth]);
  // A shared file has to outlive its share sheet, so the next launch deletes it.
  useEffect(() => void ports.files.clear().catch(() => undefined), [ports]);

  const reset = async (): Promise<void> => {
    const text =
      'Logs that have not reached the clinic will be lost. You will need to sign in again.';
    if (await confirm({ title: 'Reset Stepwell?', text, action: 'Reset', danger: true }))
      await ports.vault.reset().finally(open);
  };

  if (!auth) return null;
  if (auth === 'locked') {
    return (
      <Screen>
        <EmptyState
          icon={LockKeyhole}
          title="Your data could not be opened"
          text="Unlock this device and try again. Nothing has been lost."
        >
          <Button text="Try again" onPress={open} />
          <LinkButton text="Reset Stepwell on this device" onPress={() => void reset()} />
        </EmptyState>
        <Overlays />
      </Screen>
    );
  }
  return (
    <AuthContext value={auth}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <Gate />
      </ErrorBoundary>
    </AuthContext>
  );
}
