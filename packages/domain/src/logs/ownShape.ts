import { z } from 'zod';
import { LogRecord } from './change.ts';

/**
 * Where the path names the type of log, `type` is free to mean what it does in an activity:
 * "walking". Among records of mixed types, that field is `activityType`.
 */
export const OwnShapeRecord = LogRecord.extend({ type: z.string() });
export type OwnShapeRecord = z.infer<typeof OwnShapeRecord>;

export function inOwnShape(record: LogRecord): OwnShapeRecord {
  return typeof record.activityType === 'string'
    ? { ...record, type: record.activityType }
    : record;
}
