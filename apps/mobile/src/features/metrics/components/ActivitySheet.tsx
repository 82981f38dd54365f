import { ACTIVITY_NAMES, activityName, PlainDate, typedNumber } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ChoiceField, DateField, NumberField } from '../../../components/index.ts';
import { useToday } from '../../../hooks/index.ts';
import { useEntryForm } from '../hooks/useEntryForm.ts';
import type { EntrySheetProps } from '../types.ts';
import { EntrySheet } from './EntrySheet.tsx';

const TypedActivity = z.object({
  activityType: z.string(),
  minutes: typedNumber(),
  date: PlainDate,
});

export function ActivitySheet(props: EntrySheetProps<'activity'>): ReactNode {
  const today = useToday();
  const { activityType = 'walking', minutes = '', date = today, steps } = props.entry ?? {};
  const schema = TypedActivity.transform(typed => ({ ...typed, steps }));
  const form = useEntryForm('activity', props, schema, {
    activityType,
    minutes: String(minutes),
    date,
  });
  return (
    <EntrySheet what="activity" form={form} {...props}>
      <ChoiceField<string>
        label="Activity"
        options={{ ...ACTIVITY_NAMES, [activityType]: activityName(activityType) }}
        {...form.field('activityType')}
      />
      <NumberField
        label="Minutes"
        unit="min"
        step={5}
        placeholder="0"
        onSubmitEditing={form.submit}
        {...form.field('minutes')}
      />
      <DateField label="Date" max={today} {...form.field('date')} />
    </EntrySheet>
  );
}
