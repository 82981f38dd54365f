import type { ReactNode } from 'react';
import { type SchemaForm, useOnline } from '../../hooks/index.ts';
import { Button } from '../Button.tsx';
import { FailureBanner } from '../feedback/Banner.tsx';
import { Sheet } from './Sheet.tsx';

interface FormSheetProps {
  title: string;
  caption?: string;
  form: Pick<SchemaForm<object>, 'submit' | 'isDirty' | 'isSubmitting' | 'error'>;
  /** The submit button's text. */
  action: string;
  danger?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet around a form that needs the server. Its submit button is disabled offline. */
export function FormSheet({ form, action, danger, ...sheet }: FormSheetProps): ReactNode {
  const isOnline = useOnline();
  return (
    <Sheet
      {...sheet}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button
            text={isOnline ? action : 'You’re offline'}
            look={danger ? 'danger' : 'filled'}
            disabled={!isOnline}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}
