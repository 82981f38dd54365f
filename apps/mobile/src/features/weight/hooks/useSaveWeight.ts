import { dayName, expectedInsteadOf, type LogInput, plusDays, weightText } from '@stepwell/domain';
import { confirm } from '../../../components/index.ts';
import { type Entry, useLogStore, useProfile, useToday, useUnits } from '../../../hooks/index.ts';
import { resetWithdrawnMilestones } from '../service/withdrawnMilestones.ts';

const NEARBY_DAYS = 120;

/** Saves a new or changed weight, asking first where it must. */
export function useSaveWeight(
  edited: Entry<'weight'> | undefined,
  onSaved: () => void,
): (weight: LogInput<'weight'>) => Promise<void> {
  const logs = useLogStore();
  const profile = useProfile();
  const units = useUnits();
  const today = useToday();

  const isMeant = async (weight: LogInput<'weight'>): Promise<boolean> => {
    const nearby = logs.list('weight', {
      from: plusDays(weight.date, -NEARBY_DAYS),
      to: plusDays(weight.date, NEARBY_DAYS),
    });
    const expectedKg = expectedInsteadOf(weight, nearby);
    if (expectedKg === undefined || weight.weightKg === edited?.weightKg) return true;
    return confirm({
      title: 'Is that right?',
      text: `${weightText(weight.weightKg, units)} is far from your other entries, which are around ${weightText(expectedKg, units)}.`,
      action: 'Yes, save it',
      cancel: 'Change it',
    });
  };

  const mayReplace = async ({ date, weightKg }: LogInput<'weight'>): Promise<boolean> => {
    const existing = logs.get('weight', date);
    if (!existing || date === edited?.date) return true;
    return confirm({
      title: 'Replace this entry?',
      text: `${dayName(date, today)} already has ${weightText(existing.weightKg, units)}. Replace it with ${weightText(weightKg, units)}?`,
      action: 'Replace',
    });
  };

  return async weight => {
    if (!(await isMeant(weight)) || !(await mayReplace(weight))) return;
    const replacesEntry = !!edited || !!logs.get('weight', weight.date);
    // The new day is saved first, so that moving an entry can never lose it.
    logs.save('weight', weight.date, weight);
    if (edited && edited.date !== weight.date) logs.remove('weight', edited.id);
    // Adding a weight withdraws no milestone, and the check may read the whole history.
    if (replacesEntry) resetWithdrawnMilestones(logs, profile);
    onSaved();
  };
}
