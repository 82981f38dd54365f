import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Icon, Loaded, Row, RowCard, Screen, Text } from '../../../components/index.ts';
import { useClinic } from '../../../hooks/index.ts';
import { Slot } from '../../../navigation/index.ts';
import { space } from '../../../theme/index.ts';
import { CareThreadRow } from '../components/CareThreadRow.tsx';
import { useOwnThreads } from '../hooks/useThreads.ts';

export function CareTeamScreen(): ReactNode {
  const threads = useOwnThreads();
  const emergencyPhone = useClinic()?.emergencyPhone ?? 'your local emergency number';
  return (
    <Screen caption="Here for you" title="Care team">
      <Loaded query={threads} skeleton={[208]}>
        {({ items }) => (
          <RowCard>
            {items.map(thread => (
              <CareThreadRow key={thread.id} thread={thread} />
            ))}
          </RowCard>
        )}
      </Loaded>
      <Slot name="care" />
      <Row align="flex-start" style={{ padding: space.xs }}>
        <Icon icon={Info} color="muted" size={18} />
        <Text variant="secondary" color="muted" grow>
          {`Chat and call backs are not for emergencies. In an emergency, call ${emergencyPhone}.`}
        </Text>
      </Row>
    </Screen>
  );
}
