import { zodResolver } from '@hookform/resolvers/zod';
import { Problem } from '@stepwell/domain';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  get,
  type Path,
  type PathValue,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';
import { create } from 'zustand';
import { messageOf } from '../services/http.ts';

/** What every field component takes. */
export interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface SchemaForm<Typed extends FieldValues> {
  values: Typed;
  field: <Name extends Path<Typed>>(name: Name) => Bound<PathValue<Typed, Name>>;
  submit: () => void;
  reset: (values: Typed) => void;
  isDirty: boolean;
  isSubmitting: boolean;
  /** For a long form, whose marked field may be off screen. */
  hasFieldErrors: boolean;
  /** A failure that belongs to no field. */
  error?: string;
}

/** Counts the finished submits of all forms, so that fields can react without a prop. */
export const useSubmitCount = create(() => 0);

/** A form on a zod schema. If `onValid` throws, the reason shows at its field and the text stays. */
export function useSchemaForm<Typed extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Typed>,
  initial: NoInfer<DefaultValues<Typed>>,
  onValid: (valid: Valid) => unknown,
): SchemaForm<Typed> {
  const form = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: initial,
  });
  const { errors, isDirty, isSubmitted } = form.formState;
  const values = form.watch();
  // A second tap can land before the first has been drawn.
  const busy = useRef(false);

  const showFailure = (error: unknown): void => {
    const atFields = Object.entries(error instanceof Problem ? (error.errors ?? {}) : {}).filter(
      ([name]) => get(values, name) !== undefined,
    );
    for (const [name, message] of atFields) form.setError(name as Path<Typed>, { message });
    if (atFields.length === 0) form.setError('root', { message: messageOf(error) });
  };

  const attempt = async (valid: Valid): Promise<void> => {
    try {
      await onValid(valid);
    } catch (error) {
      showFailure(error);
    }
  };

  return {
    values,
    isDirty,
    // Reading it subscribes to it, which a form that saves on the device has no need of.
    get isSubmitting() {
      return form.formState.isSubmitting;
    },
    reset: form.reset,
    hasFieldErrors: Object.keys(errors).some(name => name !== 'root'),
    error: errors.root?.message,
    field: name => ({
      value: get(values, name) as PathValue<Typed, typeof name>,
      onChange: value => {
        form.setValue(name, value, { shouldDirty: true });
        // One field's change can mend another's error.
        if (isSubmitted) void form.trigger();
      },
      error: (get(errors, name) as FieldError | undefined)?.message,
    }),
    submit() {
      if (busy.current) return;
      busy.current = true;
      void form
        .handleSubmit(attempt)()
        .finally(() => {
          busy.current = false;
          useSubmitCount.setState(count => count + 1);
        });
    },
  };
}
