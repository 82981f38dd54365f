import {
  type Dose,
  doseSchedule,
  earliestAnswerDay,
  type Moment,
  momentIn,
  noEarlierThan,
  type PlainDate,
  type Prescription,
  type ZoneChange,
  zonesOnDevice,
} from '@stepwell/domain';
import type { LogStore } from '../../../services/sync/logStore.ts';

/** What the phone holds of a member's treatment. */
export interface LocalRecord {
  logs: LogStore;
  versions: Prescription[];
  zones: ZoneChange[];
  moment: Moment;
}

export function momentOfRecord(versions: Prescription[], { now, timeZone }: Moment): Moment {
  return momentIn(noEarlierThan(versions, now), timeZone);
}

export function localDoses(
  { logs, versions, zones, moment }: LocalRecord,
  since?: PlainDate,
): Dose[] {
  const answers = logs.list('dose', { from: since && earliestAnswerDay(since) });
  const facts = {
    versions,
    answers,
    reminders: logs.list('reminder'),
    zones: zonesOnDevice(zones, moment),
  };
  return doseSchedule(facts, moment.now, { since });
}
