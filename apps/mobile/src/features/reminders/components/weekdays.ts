import { formatDate, plusDays } from '@stepwell/domain';

const A_SUNDAY = '2000-01-02';

/** "Every day" or "Mondays" */
export function repeatText(weekday: number | null): string {
  return weekday === null ? 'Every day' : `${formatDate(plusDays(A_SUNDAY, weekday), 'EEEE')}s`;
}
