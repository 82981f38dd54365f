import { z } from 'zod';
import { activityLog, measurementLog, sleepLog, waterLog } from '../metrics/logs.ts';
import { foodLog, mealLog } from '../nutrition/logs.ts';
import { reminderLog } from '../reminders/logs.ts';
import type { Instant } from '../time/index.ts';
import { doseLog, supplyLog, symptomLog } from '../treatment/logs.ts';
import { weightLog } from '../weight/logs.ts';
import { acknowledgementLog } from './acknowledgement.ts';
import type { LogKind } from './kind.ts';

// A batch is stored in this order, so a type comes after any that it refers to.
const LOG_KINDS = {
  weight: weightLog,
  dose: doseLog,
  symptom: symptomLog,
  supply: supplyLog,
  reminder: reminderLog,
  acknowledgement: acknowledgementLog,
  food: foodLog,
  meal: mealLog,
  measurement: measurementLog,
  water: waterLog,
  sleep: sleepLog,
  activity: activityLog,
};

export type LogType = keyof typeof LOG_KINDS;
export const LOG_TYPES = Object.keys(LOG_KINDS) as LogType[];
export const LogType = z.enum(LOG_TYPES, `Name a type of log: ${LOG_TYPES.join(', ')}.`);

export type LogInput<T extends LogType> = z.input<(typeof LOG_KINDS)[T]['fields']>;
export type LogFields<T extends LogType> = z.output<(typeof LOG_KINDS)[T]['fields']>;
/** A stored record that has not been deleted. */
export type Log<T extends LogType> = LogFields<T> & { id: string; editedAt: Instant };

export function kindOf(type: LogType): LogKind {
  return LOG_KINDS[type] as LogKind;
}
