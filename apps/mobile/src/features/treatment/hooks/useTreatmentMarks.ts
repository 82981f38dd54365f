import {
  dateIn,
  DOSE_STATUS_NAMES,
  hasSymptom,
  isUrgentSymptom,
  type Profile,
  symptomText,
} from '@stepwell/domain';
import { useMemo } from 'react';
import { type Entry, useLogs, useMemberLogs, useSession } from '../../../hooks/index.ts';
import type { TimelineMark } from '../../../navigation/index.ts';
import { useDoses } from './useDoses.ts';

function useOwnCheckIns(): Entry<'symptom'>[] {
  return useLogs('symptom');
}

function useServerCheckIns(memberId: string): Entry<'symptom'>[] | undefined {
  return useMemberLogs(memberId, 'symptom').data;
}

export function useTreatmentMarks({ userId, timeZone }: Profile): TimelineMark[] {
  const doses = useDoses(userId).data;
  const useCheckIns = useSession().member ? useOwnCheckIns : useServerCheckIns;
  const checkIns = useCheckIns(userId);
  return useMemo(
    () => [
      ...(doses ?? []).map(({ status, takenAt, dueDate, doseMg }) => ({
        kind: status,
        date: takenAt ? dateIn(takenAt, timeZone) : dueDate,
        text: `${doseMg} mg ${DOSE_STATUS_NAMES[status].toLowerCase()}`,
      })),
      ...(checkIns ?? []).filter(hasSymptom).map((report): TimelineMark => ({
        kind:
          report.severity === 'mild' && !isUrgentSymptom(report) ? 'mildSymptom' : 'strongSymptom',
        date: report.date,
        text: symptomText(report),
      })),
    ],
    [doses, checkIns, timeZone],
  );
}
