import {
  eachTarget,
  MEAL_SLOT_NAMES,
  MealSlot,
  readNumber,
  TARGET_RULES,
  type TargetKey,
  type TypedPlan,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { NumberField, Row, TextField } from '../../../../components/index.ts';
import type { SchemaForm } from '../../../../hooks/index.ts';
import { useIsTextLarge } from '../../../../theme/index.ts';
import { LinesField } from './LinesField.tsx';
import { MacroEnergy } from './MacroEnergy.tsx';

const PAIRS: TargetKey[][] = [
  ['kcalTarget', 'proteinTarget'],
  ['carbsTarget', 'fatTarget'],
  ['waterTargetMl', 'stepTarget'],
];

export function CareFields({ form }: { form: SchemaForm<TypedPlan> }): ReactNode {
  const rows = useIsTextLarge() ? PAIRS.flat().map(key => [key]) : PAIRS;
  return (
    <>
      {rows.map(row => (
        <Row key={row[0]} gap="md" align="flex-start">
          {row.map(key => (
            <NumberField
              key={key}
              label={TARGET_RULES[key].name}
              unit={TARGET_RULES[key].unit}
              inputMode="numeric"
              grow
              {...form.field(key)}
            />
          ))}
        </Row>
      ))}
      <MacroEnergy
        targets={eachTarget(key => readNumber(form.values[key], { thousands: true }) ?? NaN)}
      />
      <TextField
        label="Plan"
        placeholder="What to focus on, in words that the member will read"
        multiline
        style={{ minHeight: 160 }}
        {...form.field('text')}
      />
    </>
  );
}

export function DietFields({ form }: { form: SchemaForm<TypedPlan> }): ReactNode {
  return MealSlot.options.map(slot => (
    <LinesField
      key={slot}
      label={MEAL_SLOT_NAMES[slot]}
      lineName={`${MEAL_SLOT_NAMES[slot]} suggestion`}
      placeholder="Suggest something"
      {...form.field(slot)}
    />
  ));
}
