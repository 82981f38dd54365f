import { kcalText, MealSlot, nutrientsIn } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import {
  Button,
  Card,
  FailureBanner,
  LinkButton,
  ScreenFrame,
  Text,
  useContentStyle,
} from '../../../components/index.ts';
import { useLog } from '../../../hooks/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { space, themedStyles } from '../../../theme/index.ts';
import { FamiliarFoods, FoundFoods } from '../components/FoodLists.tsx';
import { FoodSearchField } from '../components/FoodSearchField.tsx';
import { OwnFoodSheet } from '../components/OwnFoodSheet.tsx';
import { PortionFields } from '../components/PortionFields.tsx';
import { SwapCard } from '../components/SwapCard.tsx';
import { useDiaryDay } from '../hooks/useDiaryDay.ts';
import { useFoodResults } from '../hooks/useFoods.ts';
import { useNewMeal } from '../hooks/useNewMeal.ts';

export function FoodSearchScreen(): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();
  const params = useParams<'FoodSearch'>();
  const slot = MealSlot.safeParse(params.slot).data ?? 'snack';
  const { date, caption } = useDiaryDay(params.date);
  const { form, food, helping, pick } = useNewMeal(date, slot, () =>
    navigator.popTo('FoodDiary', { date: params.date }),
  );
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<'create' | 'edit'>();
  const ownFood = useLog('food', food?.id ?? '');
  const found = useFoodResults(query)?.filter(({ id }) => id !== food?.id);

  const search = (typed: string): void => {
    setQuery(typed);
    pick();
  };
  const onPick = (foodId: string, grams?: number): void => {
    Keyboard.dismiss();
    pick(foodId, grams);
  };
  const list = { onPick, onCreate: () => setSheet('create') };
  const onClose = (): void => setSheet(undefined);
  const amount = helping && `${helping.grams} g · ${kcalText(nutrientsIn(helping).kcal)}`;

  return (
    <ScreenFrame
      title={`Add to ${slot}`}
      caption={caption}
      header={<FoodSearchField onSearch={search} hasPickedFood={!!food} />}
      footer={
        food && (
          <>
            <FailureBanner message={form.error} />
            <Button text={`Add ${amount ?? 'food'}`} onPress={form.submit} />
          </>
        )
      }
    >
      {/* The key returns to the top, where a picked food shows. */}
      <ScrollView
        key={food?.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useContentStyle(!!food), styles.body]}
      >
        {food && (
          <Card style={styles.picked}>
            <PortionFields food={food} field={form.field('grams')} onSubmit={form.submit} />
          </Card>
        )}
        {ownFood && <LinkButton text="Edit this food" onPress={() => setSheet('edit')} />}
        {helping && <SwapCard helping={helping} onPick={onPick} />}
        {found && (!food || found.length > 0) && (
          <FoundFoods title={food ? 'More results' : 'Results'} foods={found} {...list} />
        )}
        {!found && !food && <FamiliarFoods {...list} />}
        {!ownFood && (
          <Text variant="caption" color="muted" align="center">
            Food figures from USDA FoodData Central
          </Text>
        )}
      </ScrollView>
      {sheet === 'create' && <OwnFoodSheet name={query} onSaved={onPick} onClose={onClose} />}
      {sheet === 'edit' && <OwnFoodSheet food={ownFood} onClose={onClose} />}
    </ScreenFrame>
  );
}

const useStyles = themedStyles(colors => ({
  body: { gap: space.md },
  picked: { borderWidth: 2, borderColor: colors.accent },
}));
