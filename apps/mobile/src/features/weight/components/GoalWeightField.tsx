import Slider from '@react-native-community/slider';
import {
  bmiText,
  fromKg,
  lowestGoalKg,
  typedWeight,
  type Units,
  WEIGHT_LIMITS_KG,
  WEIGHT_UNIT,
} from '@stepwell/domain';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { Card, Column, IconDisc, NumberField, Row, Text } from '../../../components/index.ts';
import type { Bound } from '../../../hooks/index.ts';
import { size, useColors } from '../../../theme/index.ts';

interface Body {
  heightCm: number;
  currentKg: number;
}

type GoalWeightFieldProps = Bound<string> & Partial<Body> & { units: Units };

function GoalSlider({
  heightCm,
  currentKg,
  goalKg,
  units,
  onChange,
}: Body & Pick<GoalWeightFieldProps, 'units' | 'onChange'> & { goalKg: number }): ReactNode {
  const colors = useColors();
  const min = Math.ceil(fromKg(lowestGoalKg(heightCm, units), units));
  const max = Math.max(
    min + 1,
    Math.floor(fromKg(Math.min(currentKg + 1, WEIGHT_LIMITS_KG.max), units)),
  );
  const value = Math.min(max, Math.max(min, fromKg(goalKg, units)));
  return (
    <Slider
      aria-label="Goal weight slider"
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={Math.round(value)}
      minimumValue={min}
      maximumValue={max}
      step={0.5}
      value={value}
      onValueChange={weight => onChange(weight.toFixed(1))}
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.hairline}
      thumbTintColor={colors.button}
      style={{ height: size.touch }}
    />
  );
}

/** The slider and the BMI appear once the height and the current weight are known. */
export function GoalWeightField({
  heightCm,
  currentKg,
  units,
  ...field
}: GoalWeightFieldProps): ReactNode {
  const goalKg = typedWeight(units).safeParse(field.value).data;
  return (
    <Column gap="xs">
      <NumberField label="Goal weight" unit={WEIGHT_UNIT[units]} step={0.5} {...field} />
      {heightCm !== undefined && currentKg !== undefined && (
        <>
          <GoalSlider
            heightCm={heightCm}
            currentKg={currentKg}
            goalKg={goalKg ?? currentKg}
            units={units}
            onChange={field.onChange}
          />
          <Card tone="plan">
            <Row gap="md">
              <IconDisc icon={Ruler} color="bmi" />
              <Column grow>
                <Text weight="semibold">{`BMI ${bmiText(currentKg, heightCm)} now${goalKg ? `, ${bmiText(goalKg, heightCm)} at goal` : ''}`}</Text>
                <Text variant="secondary" color="muted">
                  BMI is a number, not a diagnosis.
                </Text>
              </Column>
            </Row>
          </Card>
        </>
      )}
    </Column>
  );
}
