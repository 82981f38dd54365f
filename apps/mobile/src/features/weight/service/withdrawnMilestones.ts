import { findMilestones, Milestone, type Profile } from '@stepwell/domain';
import type { LogSlice } from '../../../services/sync/dayIndex.ts';
import type { LogStore } from '../../../services/sync/logStore.ts';

/** Checked first, so that a save seldom needs the whole history. */
export const RECENT_WEIGHTS: LogSlice = { last: 30 };

/** Deletes the acknowledgements of milestones that no weight supports, so that really reaching one is celebrated. */
export function resetWithdrawnMilestones(logs: LogStore, profile: Profile): void {
  let unsupportedIds = logs
    .list('acknowledgement')
    .map(({ id }) => id)
    .filter(id => Milestone.shape.type.options.some(type => id.startsWith(type)));
  for (const slice of [RECENT_WEIGHTS, {}]) {
    if (unsupportedIds.length === 0) return;
    const milestones = findMilestones(profile, logs.list('weight', slice));
    unsupportedIds = unsupportedIds.filter(
      id => !milestones.some(milestone => milestone.id === id),
    );
  }
  for (const id of unsupportedIds) logs.remove('acknowledgement', id);
}
