import {
  foodAsEaten,
  MEAL_SLOT_NAMES,
  MealSlot,
  mealValues,
  PlainDate,
  TypedMealGrams,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  Button,
  ChoiceField,
  DateField,
  DeleteLogButton,
  FailureBanner,
  Sheet,
} from '../../../components/index.ts';
import { type Entry, useLogStore, useSchemaForm, useToday } from '../../../hooks/index.ts';
import { PortionFields } from './PortionFields.tsx';

const MealForm = z.object({ grams: TypedMealGrams, slot: MealSlot, date: PlainDate });

export function MealSheet({
  meal,
  onClose,
}: {
  meal: Entry<'meal'>;
  onClose: () => void;
}): ReactNode {
  const logs = useLogStore();
  const today = useToday();
  const food = foodAsEaten(meal);
  const form = useSchemaForm(
    MealForm,
    { grams: String(meal.grams), slot: meal.slot, date: meal.date },
    ({ grams, ...when }) => {
      logs.save('meal', meal.id, { ...when, ...mealValues({ food, grams }) });
      onClose();
    },
  );

  return (
    <Sheet
      title="Edit meal"
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button text="Save meal" onPress={form.submit} />
          <DeleteLogButton
            entry={meal}
            description={`${food.name} · ${meal.grams} g`}
            onDeleted={onClose}
          />
        </>
      }
    >
      <PortionFields food={food} field={form.field('grams')} onSubmit={form.submit} />
      <ChoiceField label="Meal" options={MEAL_SLOT_NAMES} {...form.field('slot')} />
      <DateField label="Date" max={today} {...form.field('date')} />
    </Sheet>
  );
}
