import { dayAndTime, DOSE_STATUS_NAMES, doseText } from '@stepwell/domain';
import type { ReactNode } from 'react';
import {
  Button,
  DeleteLogButton,
  FailureBanner,
  Segments,
  Sheet,
  Text,
} from '../../../components/index.ts';
import { type DoseRequest, useDoseForm } from '../hooks/useDoseForm.ts';
import type { Treatment } from '../hooks/useTreatment.ts';
import { DosePicker } from './DosePicker.tsx';
import { ReasonField } from './ReasonField.tsx';
import { TakenFields } from './TakenFields.tsx';

const { taken, skipped } = DOSE_STATUS_NAMES;
const SKIP_REASONS = ['Side effects', 'Feeling ill', 'Out of medicine', 'My doctor told me to'];

interface DoseSheetProps {
  treatment: Treatment;
  request: DoseRequest;
  onClose: () => void;
}

/** Logs, skips or changes one dose. */
export function DoseSheet({ treatment, request, onClose }: DoseSheetProps): ReactNode {
  const doseForm = useDoseForm(treatment, request, onClose);
  const { form, dose, version, edited } = doseForm;
  const isTaken = form.values.status === 'taken';
  const newTitle = isTaken ? 'Log dose' : 'Skip dose';

  return (
    <Sheet
      title={edited ? 'Edit dose' : newTitle}
      caption={version && `${doseText(version)}, set by ${version.doctorName}`}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button text={isTaken ? 'Save dose' : 'Save as skipped'} onPress={form.submit} />
          {edited ? (
            <DeleteLogButton
              entry={{ type: 'dose', id: edited.id }}
              description={`${doseText(edited)} · ${dayAndTime(edited.takenAt ?? edited.dueAt, treatment.moment)}`}
              onDeleted={onClose}
            />
          ) : (
            <Text variant="caption" color="muted" align="center">
              Your doctor sees this in your treatment history.
            </Text>
          )}
        </>
      }
    >
      {dose && (
        <DosePicker
          error={form.field('pickedId').error}
          treatment={treatment}
          dose={dose}
          onPick={request.dose ? undefined : form.field('pickedId').onChange}
        />
      )}
      {request.dose && (
        <Segments label="What happened" options={{ taken, skipped }} {...form.field('status')} />
      )}
      {isTaken ? (
        <TakenFields treatment={treatment} {...doseForm} />
      ) : (
        <ReasonField label="Reason" suggestions={SKIP_REASONS} {...form.field('reason')} />
      )}
    </Sheet>
  );
}
