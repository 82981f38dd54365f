import { dayName, prescribingRoutes, takenDoses } from '@stepwell/domain';
import { useProfile, useRead } from '../../../hooks/index.ts';
import { whenText } from '../components/doseWords.ts';
import type { Treatment } from './useTreatment.ts';

/** Until a dose is logged, the last one is any that the medical history reports from elsewhere. */
export function useLastTakenText({ doses, moment }: Treatment): string {
  const histories = useRead(prescribingRoutes.history, { params: { id: useProfile().userId } });
  const outside = histories.data?.items.at(-1)?.outsideGlp1;
  const last = takenDoses(doses).at(-1);
  if (last) return `Last taken ${whenText(last.takenAt, moment)}`;
  return outside
    ? `Your last ${outside.medicine} dose, as you told us: ${dayName(outside.lastDoseOn, moment.today)}`
    : 'No dose logged yet';
}
