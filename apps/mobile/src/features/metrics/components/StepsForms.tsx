import { countOf, dailyStepsLog, PlainDate, StepCount, typedNumber } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Button, Card, DateField, NumberField, Text, toast } from '../../../components/index.ts';
import { useLog, useToday } from '../../../hooks/index.ts';
import { useEntryForm } from '../hooks/useEntryForm.ts';
import type { EntrySheetProps } from '../types.ts';
import { EntrySheet } from './EntrySheet.tsx';

const TypedSteps = z.object({ steps: typedNumber({ thousands: true }).pipe(StepCount) });

function useHintFor(date: PlainDate): string {
  const logged = useLog('activity', dailyStepsLog(date, 0, 'manual').id)?.steps;
  return logged
    ? `Replaces the ${countOf(logged, 'step')} so far.`
    : 'Enter the total for the day.';
}

export function StepsSheet(props: EntrySheetProps<'activity'>): ReactNode {
  const { entry, description } = props;
  const today = useToday();
  const schema = TypedSteps.extend({ date: PlainDate }).transform(({ steps, date }) =>
    entry ? { ...entry, steps, source: 'manual' as const } : dailyStepsLog(date, steps, 'manual'),
  );
  const form = useEntryForm('activity', props, schema, {
    steps: String(entry?.steps ?? ''),
    date: today,
  });
  const hint = useHintFor(form.values.date);
  return (
    <EntrySheet what="steps" form={form} {...props}>
      {entry && <Text color="muted">{description}</Text>}
      <NumberField
        label="Steps"
        unit="steps"
        inputMode="numeric"
        hint={entry ? undefined : hint}
        autoFocus={!entry}
        onSubmitEditing={form.submit}
        {...form.field('steps')}
      />
      {!entry && <DateField label="Date" max={today} {...form.field('date')} />}
    </EntrySheet>
  );
}

/** Stands in for the health store whenever that gives no count. */
export function TodayStepsForm(): ReactNode {
  const today = useToday();
  const schema = TypedSteps.transform(({ steps }) => dailyStepsLog(today, steps, 'manual'));
  const onClose = (): void => {
    form.reset({ steps: '' });
    Keyboard.dismiss();
    toast('Steps saved');
  };
  const form = useEntryForm('activity', { onClose }, schema, { steps: '' });
  return (
    <Card>
      <NumberField
        label="Steps today"
        unit="steps"
        inputMode="numeric"
        hint={useHintFor(today)}
        onSubmitEditing={form.submit}
        {...form.field('steps')}
      />
      <Button text="Save steps" onPress={form.submit} />
    </Card>
  );
}
