import { foodSwaps, type Helping, kcalText, nutrientsIn } from '@stepwell/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { Button, Card, Column, Icon, Row, Text } from '../../../components/index.ts';
import { useProfile } from '../../../hooks/index.ts';
import type { PickFood } from './FoodLists.tsx';

export function SwapCard({ helping, onPick }: { helping: Helping; onPick: PickFood }): ReactNode {
  const { foodPrefs } = useProfile();
  const swaps = foodSwaps(helping, foodPrefs);
  if (swaps.length === 0) return null;
  return (
    <Card tone="success">
      <Row>
        <Icon icon={Leaf} color="success" size={16} />
        <Text variant="overline" color="success">
          {swaps.length > 1 ? 'Healthier alternatives' : 'Healthier alternative'}
        </Text>
      </Row>
      {swaps.map(({ food, grams, saving }) => (
        <Row key={food.id}>
          <Column grow gap="xxs">
            <Text weight="semibold">{food.name}</Text>
            <Text variant="secondary" color="muted">
              {`${kcalText(nutrientsIn({ food, grams }).kcal)} for ${grams} g`}
            </Text>
            <Text variant="secondary" weight="semibold" color="success">
              {saving}
            </Text>
          </Column>
          <Button
            text="Swap"
            label={`Swap to ${food.name}`}
            icon={ArrowLeftRight}
            look="plain"
            small
            onPress={() => onPick(food.id, grams)}
          />
        </Row>
      ))}
      {foodPrefs.length > 0 && (
        <Text variant="caption" color="muted">
          Matched to your food preferences. Recipes vary, so check the label.
        </Text>
      )}
    </Card>
  );
}
