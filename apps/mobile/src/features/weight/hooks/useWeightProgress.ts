import { type WeightProgress, weightProgress } from '@stepwell/domain';
import { useLogs, useProfile } from '../../../hooks/index.ts';

/** With no entry, the start weight stands as the current one. */
export function useWeightProgress(): WeightProgress {
  const [latest] = useLogs('weight', { last: 1 });
  return weightProgress(useProfile(), latest?.weightKg);
}
