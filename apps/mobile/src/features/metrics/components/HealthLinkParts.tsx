import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactNode, useState } from 'react';
import { Button, IconDisc, ListRow, Sheet, Text } from '../../../components/index.ts';
import { usePorts } from '../../../hooks/index.ts';
import { useHealthLink, useHealthSwitch } from '../hooks/useHealthLink.ts';
import type { HealthLink } from '../service/readHealth.ts';

type Status = HealthLink['status'];

const STATUS_WORDS: Record<Status, string> = {
  absent: 'Not available on this device. Enter steps and sleep by hand.',
  off: 'Connect it to fill in steps and sleep',
  denied: 'Permission is off. Enter steps and sleep by hand.',
  failed: 'Could not be read just now',
  on: 'Reading the steps and sleep that you share',
};

function HealthLinkSheet({ status, onClose }: { status: Status; onClose: () => void }): ReactNode {
  const { healthStore } = usePorts();
  const { turn, busy } = useHealthSwitch(onClose);
  const isConnected = status === 'on' || status === 'failed';
  const footer = (
    <>
      <Button
        text={isConnected ? 'Disconnect' : 'Connect'}
        look={isConnected ? 'danger' : 'filled'}
        busy={busy}
        onPress={() => turn(!isConnected)}
      />
      {status !== 'off' && (
        <Button text="Change permissions" look="grey" onPress={() => healthStore.openSettings()} />
      )}
    </>
  );
  return (
    <Sheet
      title={healthStore.name}
      caption={STATUS_WORDS[status]}
      onClose={onClose}
      footer={footer}
    >
      <Text variant="body">
        Stepwell reads your steps and sleep from the last four weeks, and nothing else. They become
        entries that your care team can see and that you can edit or delete.
      </Text>
      {isConnected && <Text color="muted">Disconnecting keeps the entries that you have.</Text>}
    </Sheet>
  );
}

export function HealthLinkRow(): ReactNode {
  const { healthStore } = usePorts();
  const status = useHealthLink()?.status;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        start={<IconDisc icon={HeartPulse} color="steps" />}
        title={healthStore.name}
        detail={status ? STATUS_WORDS[status] : 'Checking…'}
        onPress={status && status !== 'absent' ? () => setOpen(true) : undefined}
      />
      {isOpen && status && <HealthLinkSheet status={status} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Keeps the health store read, whichever screen is in front. */
export function HealthLinkKeeper(): ReactNode {
  useHealthLink();
  return null;
}
