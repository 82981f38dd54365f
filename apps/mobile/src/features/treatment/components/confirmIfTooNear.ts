import { confirmWithinHours, dateIn, doseTooNear, type Instant, plusDays } from '@stepwell/domain';
import { confirm } from '../../../components/index.ts';
import { RECENT_DAYS } from '../hooks/useTreatment.ts';
import { localDoses, type LocalRecord } from '../service/localDoses.ts';
import { whenText } from './doseWords.ts';

/** Resolves to whether the record `id` may be saved as taken then. */
export async function confirmIfTooNear(
  record: LocalRecord,
  id: string,
  takenAt: Instant,
): Promise<boolean> {
  const since = plusDays(dateIn(takenAt, record.moment.timeZone), -RECENT_DAYS);
  const near = doseTooNear(
    localDoses(record, since).filter(dose => dose.id !== id),
    takenAt,
  );
  if (!near) return true;
  return confirm({
    title: `Two doses within ${confirmWithinHours(near)} hours`,
    text: `You logged a dose ${whenText(near.takenAt, record.moment)}. Contact your doctor before you take another. If you have already taken it, log it and contact them now.`,
    action: 'Log it anyway',
    danger: true,
  });
}
