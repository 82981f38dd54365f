import type { LogRecord } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { useLogStore } from '../hooks/index.ts';
import { Button } from './Button.tsx';
import { confirm } from './feedback/overlayStore.ts';

interface DeleteLogButtonProps {
  entry: Pick<LogRecord, 'type' | 'id'>;
  /** Tells the member which entry it is. */
  description: string;
  onDeleted: () => void;
}

export function DeleteLogButton({
  entry,
  description,
  onDeleted,
}: DeleteLogButtonProps): ReactNode {
  const logs = useLogStore();
  const remove = async (): Promise<void> => {
    if (
      !(await confirm({
        title: 'Delete this entry?',
        text: description,
        action: 'Delete',
        danger: true,
      }))
    )
      return;
    logs.remove(entry.type, entry.id);
    onDeleted();
  };
  return <Button text="Delete entry" look="danger" small onPress={() => void remove()} />;
}
