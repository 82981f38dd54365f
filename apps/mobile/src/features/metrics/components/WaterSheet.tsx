import { measureFigure, PlainDate, typedMeasure, WATER_MEASURE } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { DateField, NumberField } from '../../../components/index.ts';
import { useToday, useUnits } from '../../../hooks/index.ts';
import { useEntryForm } from '../hooks/useEntryForm.ts';
import type { EntrySheetProps } from '../types.ts';
import { EntrySheet } from './EntrySheet.tsx';

export function WaterSheet(props: EntrySheetProps<'water'>): ReactNode {
  const { entry } = props;
  const today = useToday();
  const measure = WATER_MEASURE[useUnits()];
  const form = useEntryForm(
    'water',
    props,
    z.object({ ml: typedMeasure(measure, entry?.ml), date: PlainDate }),
    {
      ml: entry ? measureFigure(entry.ml, measure) : '',
      date: entry?.date ?? today,
    },
  );
  return (
    <EntrySheet what="water" form={form} {...props}>
      <NumberField
        label="Amount"
        unit={measure.unit}
        autoFocus={!entry}
        onSubmitEditing={form.submit}
        {...form.field('ml')}
      />
      <DateField label="Date" max={today} {...form.field('date')} />
    </EntrySheet>
  );
}
