import { CheckIn, EMPTY_CHECK_IN, saysAnything, TreatmentNote } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FailureBanner, Sheet, TextField, toast } from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/index.ts';
import { useSaveCheckIn } from '../hooks/useSaveCheckIn.ts';
import { CheckInFields } from './CheckInFields.tsx';

const CheckInEntry = z.object({
  checkIn: CheckIn.refine(saysAnything, 'Choose a side effect, or None.'),
  note: TreatmentNote,
});

export function CheckInSheet({ onClose }: { onClose: () => void }): ReactNode {
  const save = useSaveCheckIn();
  const form = useSchemaForm(
    CheckInEntry,
    { checkIn: EMPTY_CHECK_IN, note: '' },
    ({ checkIn, note }) => {
      save(checkIn, note);
      onClose();
      toast('Check-in saved');
    },
  );
  return (
    <Sheet
      title="Check in"
      caption="Your doctor reads these when reviewing your dose."
      onClose={onClose}
      isDirty={form.isDirty}
      footer={<Button text="Save check-in" onPress={form.submit} />}
    >
      <FailureBanner message={form.error} />
      <CheckInFields label="Any side effects?" {...form.field('checkIn')} />
      <TextField label="Note" optional {...form.field('note')} />
    </Sheet>
  );
}
