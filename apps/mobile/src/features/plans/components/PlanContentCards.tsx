import {
  formatWhole,
  MEAL_SLOT_NAMES,
  MealSlot,
  type MealSuggestion,
  type PlanContent,
  type PlanTargets,
  suggestionsFor,
  TARGET_RULES,
  type TargetKey,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Card, Column, Divider, Row, Text } from '../../../components/index.ts';
import type { ColorName } from '../../../theme/index.ts';
import { CardTitle } from './CardTitle.tsx';
import { FigureGrid } from './FigureGrid.tsx';

const TARGET_COLORS: [TargetKey, ColorName][] = [
  ['kcalTarget', 'calories'],
  ['waterTargetMl', 'water'],
  ['stepTarget', 'steps'],
  ['proteinTarget', 'protein'],
  ['carbsTarget', 'carbs'],
  ['fatTarget', 'fat'],
];

export function TargetsCard({
  title,
  targets,
}: {
  title: string;
  targets: PlanTargets;
}): ReactNode {
  const figures = TARGET_COLORS.map(([key, color]) => ({
    ...TARGET_RULES[key],
    value: formatWhole(targets[key]),
    color,
  }));
  return (
    <Card>
      <CardTitle text={title} />
      <FigureGrid figures={figures} />
    </Card>
  );
}

function SlotSuggestions({ slot, meals }: { slot: MealSlot; meals: MealSuggestion[] }): ReactNode {
  const suggestions = suggestionsFor(meals, slot);
  if (suggestions.length === 0) return null;
  return (
    <Column gap="xs">
      <CardTitle text={MEAL_SLOT_NAMES[slot]} />
      {suggestions.map((suggestion, index) => (
        <Row key={index} align="flex-start">
          <Text variant="body" color="muted" aria-hidden>
            •
          </Text>
          <Text variant="body" grow selectable>
            {suggestion}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

interface PlanContentCardsProps {
  content: PlanContent;
  /** Heads the card that holds the author's words. */
  byline?: ReactNode;
}

export function PlanContentCards({ content, byline }: PlanContentCardsProps): ReactNode {
  return (
    <>
      {content.kind === 'care' && <TargetsCard title="Daily targets" targets={content} />}
      <Card gap="lg">
        {!!byline && (
          <Column gap="md">
            {byline}
            <Divider />
          </Column>
        )}
        {content.kind === 'care' ? (
          <Text variant="body" selectable>
            {content.text}
          </Text>
        ) : (
          MealSlot.options.map(slot => (
            <SlotSuggestions key={slot} slot={slot} meals={content.meals} />
          ))
        )}
      </Card>
    </>
  );
}
