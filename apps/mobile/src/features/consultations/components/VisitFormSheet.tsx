import type { Consultation } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { FailureBanner, Sheet } from '../../../components/index.ts';
import type { SchemaForm } from '../../../hooks/index.ts';
import { BookingButton } from './VisitButtons.tsx';

export interface VisitSheetProps {
  visit: Consultation;
  onClose: () => void;
}

interface VisitFormSheetProps {
  title: string;
  caption: string;
  form: Pick<SchemaForm<object>, 'submit' | 'isDirty' | 'isSubmitting' | 'error'>;
  action: string;
  danger?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet around a form that needs the server. */
export function VisitFormSheet({ form, action, danger, ...sheet }: VisitFormSheetProps): ReactNode {
  return (
    <Sheet
      {...sheet}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <BookingButton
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
