import { formatWhole, kcalText, mealTotals } from '@stepwell/domain';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { Figure, Tile } from '../../../components/index.ts';
import { useLogs, useProfile, useToday } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useTargets } from '../../plans/hooks/useTargets.ts';
import { MacroBars } from './MacroBars.tsx';

export function CaloriesTile(): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const targets = useTargets(useProfile().userId, today);
  const totals = mealTotals(useLogs('meal', { from: today, to: today }));
  const isNew = useLogs('meal', { last: 1 }).length === 0;

  return (
    <Tile
      title="Calories"
      icon={Flame}
      color="calories"
      invitation={isNew && 'Log your first meal'}
      onPress={() => navigator.navigate('FoodDiary')}
    >
      <Figure
        value={formatWhole(totals.kcal)}
        unit={targets ? `/ ${kcalText(targets.kcalTarget)}`.replaceAll(' ', '\u00a0') : 'kcal'}
      />
      <MacroBars totals={totals} targets={targets} small />
    </Tile>
  );
}
