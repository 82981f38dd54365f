import {
  bmiText,
  progressText,
  shortDate,
  WEIGHT_UNIT,
  weightFigure,
  weightText,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Column, Figure, Row, Tag, Text } from '../../../components/index.ts';
import { useProfile, useToday } from '../../../hooks/index.ts';
import { useWeightProgress } from '../hooks/useWeightProgress.ts';

export function WeightHeadline(): ReactNode {
  const today = useToday();
  const { units, heightCm, joinedOn } = useProfile();
  const progress = useWeightProgress();
  const { currentKg, changeKg, toGoalKg } = progress;
  return (
    <Row justify="space-between" wrap>
      <Column style={{ flexShrink: 1 }}>
        <Figure variant="hero" value={weightFigure(currentKg, units)} unit={WEIGHT_UNIT[units]} />
        <Text variant="secondary" weight="medium" color={changeKg < 0 ? 'success' : 'muted'}>
          {changeKg === 0
            ? 'Your starting weight'
            : `${progressText(progress, units)} since ${shortDate(joinedOn, today)}`}
        </Text>
      </Column>
      <Row wrap gap="xs" justify="flex-end" style={{ flexGrow: 1, flexBasis: 110 }}>
        <Tag tone="plan" text={`BMI ${bmiText(currentKg, heightCm)}`} />
        {toGoalKg === 0 && <Tag tone="success" text="Goal reached" />}
        {!!toGoalKg && <Tag text={`${weightText(toGoalKg, units)} to goal`} />}
      </Row>
    </Row>
  );
}
