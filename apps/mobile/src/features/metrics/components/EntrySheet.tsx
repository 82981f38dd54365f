import type { MetricType } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Button, DeleteLogButton, FailureBanner, Sheet } from '../../../components/index.ts';
import type { SchemaForm } from '../../../hooks/index.ts';
import type { EntrySheetProps } from '../types.ts';

interface Props<T extends MetricType> extends EntrySheetProps<T> {
  /** As in "Log water". */
  what: string;
  form: Pick<SchemaForm<object>, 'submit' | 'isDirty' | 'error'>;
  children: ReactNode;
}

export function EntrySheet<T extends MetricType>({
  what,
  form,
  entry,
  description,
  onClose,
  children,
}: Props<T>): ReactNode {
  const footer = (
    <>
      <FailureBanner message={form.error} />
      <Button text={`Save ${what}`} onPress={form.submit} />
      {entry && <DeleteLogButton entry={entry} description={description} onDeleted={onClose} />}
    </>
  );
  return (
    <Sheet
      title={`${entry ? 'Edit' : 'Log'} ${what}`}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={footer}
    >
      {children}
    </Sheet>
  );
}
