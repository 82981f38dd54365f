import { FoodFields, MACRO_NAMES, MACROS, typedNumber } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import {
  Button,
  DeleteLogButton,
  FailureBanner,
  NumberField,
  Sheet,
  TextField,
} from '../../../components/index.ts';
import { type Entry, newId, useLogStore, useSchemaForm } from '../../../hooks/index.ts';

const { shape } = FoodFields;
const Amount = typedNumber({ thousands: true });
const AmountOrNone = z
  .string()
  .transform(typed => typed.trim() || '0')
  .pipe(Amount);

const FoodForm = z.object({
  name: shape.name,
  kcalPer100g: Amount.pipe(shape.kcalPer100g),
  proteinG: AmountOrNone.pipe(shape.proteinG),
  carbsG: AmountOrNone.pipe(shape.carbsG),
  fatG: AmountOrNone.pipe(shape.fatG),
});

interface OwnFoodSheetProps {
  /** The food to edit. Without one, a new food starts from `name`. */
  food?: Entry<'food'>;
  name?: string;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function OwnFoodSheet({ food, name, onSaved, onClose }: OwnFoodSheetProps): ReactNode {
  const logs = useLogStore();
  const [id] = useState(() => food?.id ?? newId());
  const form = useSchemaForm(
    FoodForm,
    {
      name: food?.name ?? name,
      kcalPer100g: String(food?.kcalPer100g ?? ''),
      proteinG: String(food?.proteinG ?? ''),
      carbsG: String(food?.carbsG ?? ''),
      fatG: String(food?.fatG ?? ''),
    },
    fields => {
      logs.save('food', id, { ...fields, alternativeFoodIds: food?.alternativeFoodIds });
      onSaved?.(id);
      onClose();
    },
  );

  return (
    <Sheet
      title={food ? 'Edit food' : 'Create food'}
      caption={`Values per 100 g${food ? '. Meals already logged keep theirs.' : ', as on the label'}`}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button text="Save food" onPress={form.submit} />
          {food && (
            <DeleteLogButton
              entry={food}
              description={`${food.name}. Meals already logged stay in your diary.`}
              onDeleted={onClose}
            />
          )}
        </>
      }
    >
      <TextField label="Name" {...form.field('name')} />
      <NumberField label="Calories per 100 g" unit="kcal" {...form.field('kcalPer100g')} />
      {MACROS.map(macro => (
        <NumberField
          key={macro}
          label={MACRO_NAMES[macro]}
          unit="g"
          optional
          {...form.field(`${macro}G`)}
        />
      ))}
    </Sheet>
  );
}
