import { dayName, PlainDate } from '@stepwell/domain';
import { useToday } from '../../../hooks/index.ts';

/** The day that an address names, or today if it names no earlier one. Only today needs no caption. */
export function useDiaryDay(named: string | undefined): { date: PlainDate; caption?: string } {
  const today = useToday();
  const date = PlainDate.safeParse(named).data ?? today;
  return date < today ? { date, caption: dayName(date, today) } : { date: today };
}
