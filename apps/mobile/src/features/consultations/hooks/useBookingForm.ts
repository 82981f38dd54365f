import { type Consultation, VisitMode, VisitReason, VisitTopic } from '@stepwell/domain';
import { useState } from 'react';
import { z } from 'zod';
import { toast, useLeaveGuard } from '../../../components/index.ts';
import { type SchemaForm, useSchemaForm } from '../../../hooks/index.ts';
import type { ScreenParams } from '../../../navigation/index.ts';
import { useRequestSlot } from './useVisitMove.ts';

const BookingFields = z.object({
  slotId: z.string(),
  mode: VisitMode,
  topic: VisitTopic.nullable().pipe(VisitTopic),
  reason: VisitReason,
});

export interface BookingForm {
  form: SchemaForm<z.input<typeof BookingFields>>;
  slot?: Consultation;
  /** The member's choice, unless the slot does not allow it. */
  mode: VisitMode;
  failure?: string;
}

export function useBookingForm(
  slots: Consultation[] | undefined,
  { slotId = '' }: NonNullable<ScreenParams['BookConsultation']>,
  replaced?: Consultation,
): BookingForm {
  const requestSlot = useRequestSlot();
  const [sent, setSent] = useState(false);
  const form = useSchemaForm(
    BookingFields,
    {
      slotId,
      mode: replaced?.mode ?? 'video',
      topic: replaced?.topic ?? null,
      reason: replaced?.reason ?? '',
    },
    async ({ slotId: id, topic, reason }) => {
      await requestSlot(id, { mode, topic, reason, replacesId: replaced?.id ?? null });
      setSent(true);
      toast('Request sent. We’ll e-mail you the answer.');
      leave();
    },
  );
  const { values } = form;
  const leave: () => void = useLeaveGuard(values.reason !== (replaced?.reason ?? ''));
  const slot = slots?.find(({ id }) => id === values.slotId);
  const mode: VisitMode = !slot || slot.modes.includes(values.mode) ? values.mode : slot.mode;
  const isGone = !!slots && !!values.slotId && !slot && !form.isSubmitting && !sent;
  return {
    form,
    slot,
    mode,
    failure: isGone ? 'That time has just been taken or closed. Choose another.' : form.error,
  };
}
