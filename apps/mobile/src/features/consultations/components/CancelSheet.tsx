import { CancelReason } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet, TextField, toast } from '../../../components/index.ts';
import { useSchemaForm, useSession } from '../../../hooks/index.ts';
import { useVisitMove } from '../hooks/useVisitMove.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';
import type { VisitSheetProps } from '../types.ts';

export function CancelSheet({ visit, onClose }: VisitSheetProps): ReactNode {
  const { member } = useSession();
  const cancel = useVisitMove('cancel');
  const form = useSchemaForm(z.object({ reason: CancelReason }), { reason: '' }, async body => {
    await cancel(visit.id, body);
    onClose();
    toast('Consultation cancelled.');
  });
  return (
    <FormSheet
      title="Cancel this time?"
      caption={useVisitWords().whoAndWhen(visit)}
      action="Yes, cancel it"
      danger
      form={form}
      onClose={onClose}
    >
      <TextField
        label="Reason"
        optional
        multiline
        hint={
          member
            ? 'The time will be offered to others.'
            : 'The member reads this. The time is not offered again.'
        }
        {...form.field('reason')}
      />
    </FormSheet>
  );
}
