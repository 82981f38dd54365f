import { doseReminderOf, type LogFields } from '@stepwell/domain';
import { useLogs } from '../../../hooks/index.ts';

export function useDoseReminder(): LogFields<'reminder'> {
  return doseReminderOf(useLogs('reminder'));
}
