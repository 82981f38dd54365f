import {
  eachTarget,
  formatWhole,
  macroTargetsKcal,
  MEAL_SLOT_NAMES,
  MealSlot,
  readNumber,
  TARGET_RULES,
  type TargetKey,
  type TypedPlan,
} from '@stepwell/domain';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { Banner, NumberField, Row, TextField } from '../../../../components/index.ts';
import type { SchemaForm } from '../../../../hooks/index.ts';
import { LinesField } from './LinesField.tsx';

const PAIRS: TargetKey[][] = [
  ['kcalTarget', 'proteinTarget'],
  ['carbsTarget', 'fatTarget'],
  ['waterTargetMl', 'stepTarget'],
];
const NOTABLE_GAP_SHARE = 0.1;

function MacroEnergy({ values }: { values: TypedPlan }): ReactNode {
  const targets = eachTarget(key => readNumber(values[key], { thousands: true }) ?? NaN);
  const kcal = macroTargetsKcal(targets);
  const gap = kcal - targets.kcalTarget;
  if (kcal === 0) return null;
  const side = `${formatWhole(Math.abs(gap))} ${gap > 0 ? 'over' : 'under'} the calorie target.`;
  return (
    <Banner
      icon={Flame}
      tone={Math.abs(gap) > targets.kcalTarget * NOTABLE_GAP_SHARE ? 'warning' : 'muted'}
      title={`The macros add up to ${formatWhole(kcal)} kcal.`}
      text={gap ? `That is ${side}` : ''}
    />
  );
}

export function CareFields({ form }: { form: SchemaForm<TypedPlan> }): ReactNode {
  return (
    <>
      {PAIRS.map(pair => (
        <Row key={pair[0]} gap="md" align="flex-start">
          {pair.map(key => (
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
      <MacroEnergy values={form.values} />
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
