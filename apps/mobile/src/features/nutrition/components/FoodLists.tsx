import { type Food, kcalText, usualGrams } from '@stepwell/domain';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import {
  EmptyState,
  LatestRows,
  LinkButton,
  ListRow,
  RowCard,
  Section,
  SyncMark,
} from '../../../components/index.ts';
import { useLog, useLogs } from '../../../hooks/index.ts';
import { useRecentHelpings } from '../hooks/useFoods.ts';

/** About as many as fit above a keyboard. */
const INITIAL_RESULT_COUNT = 6;

export type PickFood = (foodId: string, grams: number) => void;

interface FoodRowProps {
  food: Food;
  grams?: number;
  onPick: PickFood;
}

function FoodRow({ food, grams = usualGrams(food), onPick }: FoodRowProps): ReactNode {
  return (
    <ListRow
      title={food.name}
      detail={`${kcalText(food.kcalPer100g)} per 100 g`}
      footer={<SyncMark entry={useLog('food', food.id)} />}
      onPress={() => onPick(food.id, grams)}
    />
  );
}

interface ListProps {
  onPick: PickFood;
  onCreate: () => void;
}

export function FoundFoods({
  title,
  foods,
  onPick,
  onCreate,
}: ListProps & { title: string; foods: Food[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = isExpanded ? foods : foods.slice(0, INITIAL_RESULT_COUNT);
  return (
    <Section title={title} action={<LinkButton text="Create food" onPress={onCreate} />}>
      <RowCard>
        {/* Keyed by rank, so that a keystroke updates the rows' text and mounts none. */}
        {shown.map((food, rank) => (
          <FoodRow key={rank} food={food} onPick={onPick} />
        ))}
      </RowCard>
      {shown.length < foods.length && (
        <LinkButton text="Show more results" onPress={() => setIsExpanded(true)} />
      )}
      {foods.length === 0 && (
        <EmptyState
          icon={SearchX}
          color="calories"
          title="No food by that name"
          text="Try a simpler word, or create the food from its label."
        />
      )}
    </Section>
  );
}

/** What is offered before anything is typed. "Create food" stays at the top, clear of the keyboard. */
export function FamiliarFoods({ onPick, onCreate }: ListProps): ReactNode {
  const recent = useRecentHelpings();
  const own = useLogs('food');
  return (
    <>
      <Section title="Recent" action={<LinkButton text="Create food" onPress={onCreate} />}>
        <RowCard>
          {recent.map(helping => (
            <FoodRow key={helping.food.id} {...helping} onPick={onPick} />
          ))}
        </RowCard>
        {recent.length === 0 && (
          <EmptyState
            icon={Search}
            color="calories"
            title="What did you have?"
            text="Type a food or a drink. What you log shows here next time."
          />
        )}
      </Section>
      {own.length > 0 && (
        <Section title="Your foods">
          <LatestRows
            items={own}
            noun="foods"
            renderRow={food => <FoodRow key={food.id} food={food} onPick={onPick} />}
          />
        </Section>
      )}
    </>
  );
}
