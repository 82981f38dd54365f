import {
  dayName,
  PlainDate,
  typedWeight,
  WEIGHT_UNIT,
  weightAsTyped,
  weightFigure,
  WeightNote,
  weightText,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  Button,
  DateField,
  DeleteLogButton,
  FailureBanner,
  NumberField,
  Sheet,
  TextField,
} from '../../../components/index.ts';
import {
  type Entry,
  useLogStore,
  useProfile,
  useSchemaForm,
  useToday,
  useUnits,
} from '../../../hooks/index.ts';
import { useSaveWeight } from '../hooks/useSaveWeight.ts';
import { useWeightProgress } from '../hooks/useWeightProgress.ts';
import { resetWithdrawnMilestones } from '../service/withdrawnMilestones.ts';

export function WeightSheet({
  entry,
  onClose,
}: {
  entry?: Entry<'weight'>;
  onClose: () => void;
}): ReactNode {
  const units = useUnits();
  const today = useToday();
  const { currentKg } = useWeightProgress();
  const logs = useLogStore();
  const profile = useProfile();
  const finishDelete = (): void => {
    resetWithdrawnMilestones(logs, profile);
    onClose();
  };
  const save = useSaveWeight(entry, onClose);
  const form = useSchemaForm(
    z.object({ weightKg: typedWeight(units, entry?.weightKg), date: PlainDate, note: WeightNote }),
    {
      weightKg: entry ? weightAsTyped(entry.weightKg, units) : '',
      date: entry?.date ?? today,
      note: entry?.note ?? '',
    },
    weight => save({ ...weight, note: weight.note || null }),
  );

  return (
    <Sheet
      title={entry ? 'Edit weight' : 'Log weight'}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button text="Save weight" onPress={form.submit} />
          {entry && (
            <DeleteLogButton
              entry={entry}
              description={`${weightText(entry.weightKg, units)} · ${dayName(entry.date, today)}`}
              onDeleted={finishDelete}
            />
          )}
        </>
      }
    >
      <NumberField
        label="Weight"
        unit={WEIGHT_UNIT[units]}
        step={0.1}
        placeholder={weightFigure(currentKg, units)}
        autoFocus={!entry}
        onSubmitEditing={form.submit}
        {...form.field('weightKg')}
      />
      <DateField label="Date" max={today} {...form.field('date')} />
      <TextField label="Note" optional {...form.field('note')} />
    </Sheet>
  );
}
