import { type CheckIn, checkInRecords, isUrgentSymptom } from '@stepwell/domain';
import { newId, useLogStore } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { present } from '../../../services/present.ts';

/** An urgent symptom leads straight to the numbers to call. */
export function useSaveCheckIn(): (checkIn: CheckIn, note?: string) => void {
  const logs = useLogStore();
  const navigator = useNavigator();
  return (checkIn, note) => {
    const records = checkInRecords(checkIn, present().today, note);
    logs.saveAll(
      'symptom',
      records.map(record => ({ ...record, id: newId() })),
    );
    if (records.some(isUrgentSymptom)) navigator.navigate('FeelingUnwell');
  };
}
