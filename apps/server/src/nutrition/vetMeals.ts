import type { LogRecord } from '@stepwell/domain';

export function vetMeals(): Promise<(meal: LogRecord) => LogRecord> {
  return Promise.resolve(meal => meal);
}
