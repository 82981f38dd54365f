import type { LogRecord } from '@stepwell/domain';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useMemberData, useSession } from '../../hooks/index.ts';
import type { Unsent } from '../../services/sync/outbox.ts';
import { size, space } from '../../theme/index.ts';
import { LinkButton } from '../Button.tsx';
import { Row } from '../Layout.tsx';
import { Tag } from '../Tag.tsx';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';
import { confirm } from './overlayStore.ts';

type Marked = Pick<LogRecord, 'type' | 'id'> & { unsent?: Unsent };

/** A log's pending flag or retry chip, as the `footer` of its `ListRow`. A synced log shows none. */
export function SyncMark({ entry }: { entry: Marked | undefined }): ReactNode {
  return entry?.unsent ? <UnsentMark entry={entry} refusal={entry.unsent.refusal} /> : null;
}

function UnsentMark({ entry, refusal }: { entry: Marked; refusal?: string }): ReactNode {
  const { logs, sync } = useMemberData();
  const failed = useStore(sync.state, ({ failures }) => failures > 0);
  const network = useStore(useSession().connection.state, state => state.network);

  const discard = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Discard this change?',
      text: 'The clinic never received it.',
      action: 'Discard',
      danger: true,
    });
    if (sure) logs.discard(entry);
  };

  return (
    <Row wrap style={styles.mark}>
      {refusal || (failed && network) ? (
        <Touchable label="Retry sync" onPress={() => logs.resend(entry)} style={styles.retry}>
          <Tag text="Retry sync" tone="danger" icon={RefreshCw} />
        </Touchable>
      ) : (
        <Tag text="Pending" tone="warning" icon={Clock} />
      )}
      {!!refusal && (
        <>
          <Text variant="caption" color="danger" grow>
            {refusal}
          </Text>
          <LinkButton text="Discard" onPress={() => void discard()} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { minHeight: size.touch, marginTop: -space.md },
  retry: { justifyContent: 'center' },
});
