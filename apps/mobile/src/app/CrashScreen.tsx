import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button, EmptyState, Screen } from '../components/index.ts';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        color="warning"
        title="Something went wrong"
        text="Everything that you have saved is safe."
      >
        <Button text="Open Stepwell again" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
