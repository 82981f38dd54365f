import {
  dateIn,
  DOSE_STATUS_NAMES,
  hasSymptom,
  isUrgentSymptom,
  type PlainDate,
  type Profile,
  symptomText,
} from '@stepwell/domain';
import { useMemo } from 'react';
import { useLogsSince } from '../../../hooks/index.ts';
import type { TimelineMark } from '../../../navigation/index.ts';
import { useDoses } from './useDoses.ts';

export function useTreatmentMarks({ userId, timeZone }: Profile, from?: PlainDate): TimelineMark[] {
  const doses = useDoses(userId, from).data;
  const checkIns = useLogsSince(userId, 'symptom', from);

  return useMemo(
    () => [
      ...(doses ?? []).map(({ status, takenAt, dueDate, doseMg }) => ({
        kind: status,
        date: takenAt ? dateIn(takenAt, timeZone) : dueDate,
        text: `${doseMg} mg ${DOSE_STATUS_NAMES[status].toLowerCase()}`,
      })),
      ...checkIns.filter(hasSymptom).map((report): TimelineMark => ({
        kind:
          report.severity === 'mild' && !isUrgentSymptom(report) ? 'mildSymptom' : 'strongSymptom',
        date: report.date,
        text: symptomText(report),
      })),
    ],
    [doses, checkIns, timeZone],
  );
}
