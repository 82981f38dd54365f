import { formatWhole, macroTargetsKcal, type PlanTargets } from '@stepwell/domain';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { Banner } from '../../../../components/index.ts';

const NOTABLE_GAP_SHARE = 0.1;

export function MacroEnergy({ targets }: { targets: PlanTargets }): ReactNode {
  const kcal = macroTargetsKcal(targets);
  const gap = kcal - targets.kcalTarget;
  if (kcal === 0) return null;
  const side = `${formatWhole(Math.abs(gap))} ${gap > 0 ? 'over' : 'under'} the calorie target.`;
  return (
    <Banner
      icon={Flame}
      tone={Math.abs(gap) > targets.kcalTarget * NOTABLE_GAP_SHARE ? 'warning' : 'muted'}
      title={`The macros add up to ${formatWhole(kcal)} kcal.`}
      text={gap ? `That is ${side}` : ''}
    />
  );
}
