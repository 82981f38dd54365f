import { formatWhole, kcalText, MEAL_SLOT_NAMES, MealSlot, mealTotals } from '@stepwell/domain';
import Apple from 'lucide-react-native/icons/apple';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconDisc,
  ListRow,
  RowCard,
  SyncMark,
  Text,
  Touchable,
} from '../../../components/index.ts';
import type { Entry } from '../../../hooks/index.ts';
import { space } from '../../../theme/index.ts';

const DISC = 40;
const SLOT_LOOKS = {
  breakfast: { icon: Sunrise, color: 'calories' },
  lunch: { icon: Sun, color: 'steps' },
  dinner: { icon: Moon, color: 'sleep' },
  snack: { icon: Apple, color: 'fat' },
} as const;

function MealLine({ meal, onPress }: { meal: Entry<'meal'>; onPress?: () => void }): ReactNode {
  const content = (
    <>
      <Text grow>
        {meal.name}
        <Text variant="secondary" color="muted">{` ${meal.grams}\u00a0g`}</Text>
      </Text>
      <Text weight="semibold">{formatWhole(meal.kcal ?? 0)}</Text>
    </>
  );
  return (
    <View style={styles.indented}>
      {onPress ? (
        <Touchable namedByContent onPress={onPress} style={styles.line}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.line}>{content}</View>
      )}
      <SyncMark entry={meal} />
    </View>
  );
}

interface MealSlotsProps {
  meals: Entry<'meal'>[];
  /** Without these the meals are read-only. */
  onAdd?: (slot: MealSlot) => void;
  onEdit?: (meal: Entry<'meal'>) => void;
}

export function MealSlots({ meals, onAdd, onEdit }: MealSlotsProps): ReactNode {
  const mealsAt = (slot: MealSlot): Entry<'meal'>[] => meals.filter(meal => meal.slot === slot);
  const firstEmpty = MealSlot.options.find(slot => mealsAt(slot).length === 0);
  return (
    <RowCard>
      {MealSlot.options.map(slot => {
        const eaten = mealsAt(slot);
        return (
          <ListRow
            key={slot}
            title={MEAL_SLOT_NAMES[slot]}
            detail={eaten.length > 0 ? kcalText(mealTotals(eaten).kcal) : 'Nothing logged'}
            start={<IconDisc {...SLOT_LOOKS[slot]} size={DISC} />}
            end={
              onAdd && (
                <Button
                  text="Add"
                  label={`Add to ${slot}`}
                  icon={Plus}
                  look={slot === firstEmpty ? 'filled' : 'tinted'}
                  small
                  onPress={() => onAdd(slot)}
                />
              )
            }
            footer={eaten.map(meal => (
              <MealLine key={meal.id} meal={meal} onPress={onEdit && (() => onEdit(meal))} />
            ))}
          />
        );
      })}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  indented: { marginLeft: DISC + space.md, top: -space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
});
