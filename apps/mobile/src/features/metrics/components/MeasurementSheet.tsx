import {
  type Girth,
  GIRTH_MEASURE,
  GIRTH_NAMES,
  measureFigure,
  PlainDate,
  typedMeasure,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { DateField, NumberField, Row, Text } from '../../../components/index.ts';
import { useToday, useUnits } from '../../../hooks/index.ts';
import { useEntryForm } from '../hooks/useEntryForm.ts';
import type { EntrySheetProps } from '../types.ts';
import { EntrySheet } from './EntrySheet.tsx';

const ROWS: Girth[][] = [['waistCm'], ['hipCm', 'chestCm'], ['armCm', 'thighCm']];

const BlankAsNull = z.string().transform(typed => typed.trim() || null);

function forEachGirth<Value>(valueOf: (girth: Girth) => Value): Record<Girth, Value> {
  return Object.fromEntries(ROWS.flat().map(girth => [girth, valueOf(girth)])) as Record<
    Girth,
    Value
  >;
}

export function MeasurementSheet(props: EntrySheetProps<'measurement'>): ReactNode {
  const { entry } = props;
  const today = useToday();
  const measure = GIRTH_MEASURE[useUnits()];
  const girths = forEachGirth(girth =>
    BlankAsNull.pipe(typedMeasure(measure, entry?.[girth]).nullable()),
  );
  const form = useEntryForm('measurement', props, z.object({ ...girths, date: PlainDate }), {
    ...forEachGirth(girth => (entry?.[girth] ? measureFigure(entry[girth], measure) : '')),
    date: entry?.date ?? today,
  });
  return (
    <EntrySheet what="measurements" form={form} {...props}>
      <Text color="muted">Fill in the ones that you measured.</Text>
      {ROWS.map(row => (
        <Row key={row[0]} gap="md" align="flex-start">
          {row.map(girth => (
            <NumberField
              key={girth}
              label={GIRTH_NAMES[girth]}
              unit={measure.unit}
              grow
              {...form.field(girth)}
            />
          ))}
        </Row>
      ))}
      <DateField label="Date" max={today} {...form.field('date')} />
    </EntrySheet>
  );
}
