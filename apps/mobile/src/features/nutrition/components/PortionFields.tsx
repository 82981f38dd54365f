import {
  type Food,
  formatWhole,
  kcalText,
  MACRO_NAMES,
  MACROS,
  nutrientsIn,
  TypedMealGrams,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Figure, NumberField, Row, Text } from '../../../components/index.ts';
import type { Bound } from '../../../hooks/index.ts';
import { radius, space, useColors } from '../../../theme/index.ts';

const DOT = { width: space.sm, height: space.sm, borderRadius: radius.round };

interface PortionFieldsProps {
  food: Food;
  field: Bound<string>;
  onSubmit: () => void;
}

/** The amount of a food, with figures that follow the typing. */
export function PortionFields({ food, field, onSubmit }: PortionFieldsProps): ReactNode {
  const colors = useColors();
  const grams = TypedMealGrams.safeParse(field.value).data;
  const nutrients = grams === undefined ? undefined : nutrientsIn({ food, grams });
  return (
    <Column gap="md">
      <Row>
        <Column grow>
          <Text variant="heading">{food.name}</Text>
          <Text variant="secondary" color="muted">{`${kcalText(food.kcalPer100g)} per 100 g`}</Text>
        </Column>
        <Figure value={nutrients ? formatWhole(nutrients.kcal) : '–'} unit="kcal" />
      </Row>
      <NumberField
        label="Portion"
        unit="g"
        step={10}
        hint={food.portion && `One ${food.portion.name} is about ${food.portion.grams} g.`}
        onSubmitEditing={onSubmit}
        {...field}
      />
      <Row>
        {MACROS.map(macro => (
          <Column key={macro} grow>
            <Row gap="xs">
              <View style={[DOT, { backgroundColor: colors[macro] }]} />
              <Text variant="secondary" color="muted">
                {MACRO_NAMES[macro]}
              </Text>
            </Row>
            <Figure variant="subtitle" value={nutrients?.[macro].toFixed(1) ?? '–'} unit="g" />
          </Column>
        ))}
      </Row>
    </Column>
  );
}
