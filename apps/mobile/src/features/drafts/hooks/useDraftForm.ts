import type { DraftValues } from '@stepwell/domain';
import { useEffect, useRef } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import { type SchemaForm, useSchemaForm } from '../../../hooks/index.ts';
import type { Draft } from './useDraft.ts';

/** `useSchemaForm`, starting from the draft if there is one, and keeping every change in it. */
export function useDraftForm<Typed extends DraftValues, Valid>(
  draft: Draft,
  schema: z.ZodType<Valid, Typed>,
  initial: NoInfer<Typed>,
  onValid: (valid: Valid) => unknown,
): SchemaForm<Typed> {
  const form = useSchemaForm(
    schema,
    { ...initial, ...draft.values } as DefaultValues<Typed>,
    onValid,
  );
  const typed = JSON.stringify(form.values);
  const kept = useRef(typed);
  useEffect(() => {
    if (typed === kept.current) return;
    kept.current = typed;
    draft.keep(JSON.parse(typed) as Typed);
  }, [draft, typed]);
  return form;
}
