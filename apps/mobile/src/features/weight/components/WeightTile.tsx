import {
  bmiText,
  FEWEST_FOR_TREND,
  shortDate,
  WEIGHT_UNIT,
  weightChangeText,
  weightFigure,
  weightTrend,
} from '@stepwell/domain';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactNode, useState } from 'react';
import { Figure, Row, Text, Tile } from '../../../components/index.ts';
import { useLogs, useProfile, useToday } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useWeightProgress } from '../hooks/useWeightProgress.ts';
import { Sparkline } from './Sparkline.tsx';
import { WeightSheet } from './WeightSheet.tsx';

export function WeightTile(): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const { units, heightCm, joinedOn } = useProfile();
  const { currentKg, changeKg } = useWeightProgress();
  const recent = useLogs('weight', { last: 30 });
  const [adding, setAdding] = useState(false);
  const add = (): void => setAdding(true);

  return (
    <>
      <Tile
        title="Weight"
        icon={Weight}
        color="weight"

        invitation={recent.length === 0 && 'Log your first weight'}
        onPress={recent.length === 0 ? add : () => navigator.popTo('Tabs', { screen: 'Weight' })}
        add={{ label: 'Log weight', onPress: add }}
      >
        <Figure value={weightFigure(currentKg, units)} unit={WEIGHT_UNIT[units]} />
        <Text variant="secondary" weight="medium" color={changeKg < 0 ? 'success' : 'muted'}>
          {changeKg === 0
            ? 'Your starting weight'
            : `${weightChangeText(changeKg, units)} since ${shortDate(joinedOn, today)}`}
        </Text>
        {recent.length >= FEWEST_FOR_TREND && <Sparkline trend={weightTrend(recent)} />}
        <Row>
          <Text variant="secondary" color="muted" grow>
            BMI
          </Text>
          <Text variant="secondary" weight="semibold">
            {bmiText(currentKg, heightCm)}
          </Text>
        </Row>
      </Tile>
      {adding && <WeightSheet onClose={() => setAdding(false)} />}
    </>
  );
}
