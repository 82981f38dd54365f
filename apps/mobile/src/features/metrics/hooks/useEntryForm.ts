import type { LogInput, MetricType } from '@stepwell/domain';
import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { newId, type SchemaForm, useLogStore, useSchemaForm } from '../../../hooks/index.ts';
import type { EntrySheetProps } from '../types.ts';

/** A form whose schema gives a log. It saves under the log's own id, the entry's, or a new one. */
export function useEntryForm<T extends MetricType, Typed extends FieldValues>(
  type: T,
  { entry, onClose }: Omit<EntrySheetProps<T>, 'description'>,
  schema: z.ZodType<LogInput<T> & { id?: string }, Typed>,
  initial: NoInfer<DefaultValues<Typed>>,
): SchemaForm<Typed> {
  const logs = useLogStore();
  const [id] = useState(() => entry?.id ?? newId());
  return useSchemaForm(schema, initial, log => {
    logs.save(type, log.id ?? id, log);
    onClose();
  });
}
