import { dayName, dayOfMetric, type MetricType } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { type Entry, useLogs, useMoment, useUnits } from '../../../hooks/index.ts';
import type { Tracker, Viewpoint } from '../types.ts';

// Activities lie among daily step counts. This looks past a year of those, and a week more for each row.
const SHARED_REACH = 365;

export function useViewpoint(): Viewpoint {
  const { today, timeZone } = useMoment();
  return { today, timeZone, units: useUnits() };
}

/** The tracker's latest entries, newest first. */
export function useNewest<T extends MetricType>(
  { type, includes }: Tracker<T>,
  count: number,
): Entry<T>[] {
  const logs = useLogs(type, { last: includes ? SHARED_REACH + count * 7 : count });
  return logs
    .filter(includes ?? Boolean)
    .slice(-count)
    .reverse();
}

/** `open` shows the tracker's sheet, for this entry or for a new one. */
export function useEntrySheet<T extends MetricType>({
  Sheet,
  describe,
}: Tracker<T>): { open: (entry?: Entry<T>) => void; sheet: ReactNode } {
  const view = useViewpoint();
  const [shown, setShown] = useState<{ entry?: Entry<T>; description: string }>();

  const descriptionOf = (entry: Entry<T>): string => {
    const { amount, detail } = describe(entry, view);
    return `${amount ?? detail} · ${dayName(dayOfMetric(entry, view.timeZone), view.today)}`;
  };

  return {
    open: entry => setShown({ entry, description: entry ? descriptionOf(entry) : '' }),
    sheet: shown && <Sheet {...shown} onClose={() => setShown(undefined)} />,
  };
}
