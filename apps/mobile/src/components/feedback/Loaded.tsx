import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isNotFound, isUnreachable, messageOf } from '../../services/http.ts';
import { radius, useColors } from '../../theme/index.ts';
import { Button } from '../Button.tsx';
import { Column } from '../Layout.tsx';
import { EmptyState } from './EmptyState.tsx';

/** Grey blocks of these heights, standing where the content will. */
export function Skeleton({ heights = [72, 72, 72] }: { heights?: number[] }): ReactNode {
  const backgroundColor = useColors().input;
  return (
    <Column gap="md" role="progressbar" aria-label="Loading" accessible>
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: radius.card, backgroundColor }} />
      ))}
    </Column>
  );
}

export function LoadFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  if (isNotFound(error))
    return (
      <EmptyState
        icon={SearchX}
        title="This is not here"
        text="It may have been removed, or you may no longer have access to it."
      />
    );
  return (
    <EmptyState
      icon={isUnreachable(error) ? WifiOff : CircleAlert}
      color="warning"
      title="This could not be loaded"
      text={messageOf(error)}
    >
      <Button text="Try again" look="tinted" small onPress={onRetry} />
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: number[];
  children: (data: Data) => ReactNode;
}

/** A read's three states. The last copy goes on showing through a failure, unless access has ended. */
export function Loaded<Data>({
  query: { data, error, refetch },
  skeleton,
  children,
}: LoadedProps<Data>): ReactNode {
  if (data !== undefined && !isNotFound(error)) return children(data);
  return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton heights={skeleton} />;
}
