import type { ReactNode } from 'react';
import type { SchemaForm } from '../../hooks/index.ts';
import { FailureBanner } from '../feedback/Banner.tsx';
import { OnlineButton } from '../OnlineButton.tsx';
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
  return (
    <Sheet
      {...sheet}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <OnlineButton
            text={action}
            look={danger ? 'danger' : 'filled'}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}
