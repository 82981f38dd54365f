import {
  answeredDate,
  type Dose,
  leadingVersion,
  nextDose,
  plusDays,
  type Prescription,
} from '@stepwell/domain';
import { min } from 'd3-array';
import type { JoinedReads } from '../../../hooks/index.ts';
import { localDoses, type LocalRecord } from '../service/localDoses.ts';
import { useLocalRecord } from './useLocalRecord.ts';

export const RECENT_DAYS = 90;

export interface Treatment extends LocalRecord {
  /** The version in force or, before any has started, the one that will be. */
  current: Prescription | undefined;
  /** A change that has yet to start. */
  coming: Prescription | undefined;
  /** The recent ones only, back to the last that was logged. */
  doses: Dose[];
  next: Dose | undefined;
}

function treatmentOf(record: LocalRecord): Treatment {
  const { logs, versions, moment } = record;
  const lastLogged = logs
    .list('dose', { last: 1 })
    .map(answer => answeredDate(answer, moment.timeZone));
  const doses = localDoses(record, min([plusDays(moment.today, -RECENT_DAYS), ...lastLogged]));
  const latest = versions.at(-1);
  const current = leadingVersion(versions, moment.now);
  const coming = latest === current ? undefined : latest;
  return { ...record, current, coming, doses, next: nextDose(doses, moment) };
}

/** The member's treatment as it stands. Its cost does not grow with their history. */
export function useTreatment(): JoinedReads<Treatment> {
  return useLocalRecord(treatmentOf);
}
