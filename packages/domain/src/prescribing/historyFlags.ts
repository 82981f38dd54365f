import type { Finding } from '../caseload/finding.ts';
import { historyChanges, type MedicalHistory, newlyApplying } from './history.ts';
import { isUrgentInHistory, SCREENING } from './screening.ts';

/** One finding for each update, so that a later update cannot hide an earlier one. */
export function historyFindings(histories: readonly MedicalHistory[]): Finding[] {
  return histories.flatMap((history, index): Finding[] => {
    const before = histories[index - 1];
    const about = { evidence: String(history.version), audience: ['doctor' as const] };
    const urgent = newlyApplying(before, history)
      .filter(isUrgentInHistory)
      .map(key => SCREENING[key].name);
    if (urgent.length > 0)
      return [
        {
          ...about,
          kind: 'history_urgent',
          urgency: 'urgent',
          text: `History: ${urgent.join('; ')}`,
        },
      ];
    if (!before) return [];
    const text = `History changed: ${historyChanges(before, history).join('; ')}`;
    return [{ ...about, kind: 'history_changed', urgency: 'today', text }];
  });
}
