import { MOST_OTHER_SLOTS, typedSlotStarts, VisitDecline, wallClock } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet, TextField, toast } from '../../../components/index.ts';
import { useMoment, useSchemaForm } from '../../../hooks/index.ts';
import { useVisitMove } from '../hooks/useVisitMove.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';
import type { VisitSheetProps } from '../types.ts';
import { SlotTimesField } from './SlotTimesField.tsx';

export function DeclineSheet({ visit, onClose }: VisitSheetProps): ReactNode {
  const moment = useMoment();
  const decline = useVisitMove('decline');
  const form = useSchemaForm(
    z.object({ reason: VisitDecline.shape.reason, times: typedSlotStarts(moment) }),
    { reason: '', times: [] },
    async ({ reason, times }) => {
      const otherSlots = times.map(slotStart => ({ slotStart, mode: visit.mode }));
      await decline(visit.id, { reason, otherSlots });
      onClose();
      toast('Request declined.');
    },
  );
  return (
    <FormSheet
      title="Decline request"
      caption={useVisitWords().whoAndWhen(visit)}
      action={form.values.times.length > 0 ? 'Decline and offer these times' : 'Decline request'}
      danger
      form={form}
      onClose={onClose}
    >
      <TextField label="Reason" multiline hint="The member reads this." {...form.field('reason')} />
      <SlotTimesField
        label="Offer other times"
        optional
        most={MOST_OTHER_SLOTS}
        after={wallClock(visit.slotStart, moment.timeZone)}
        {...form.field('times')}
      />
    </FormSheet>
  );
}
