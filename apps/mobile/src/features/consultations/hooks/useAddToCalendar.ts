import { type Consultation, dateIn, visitCalendarFile } from '@stepwell/domain';
import { toast } from '../../../components/index.ts';
import { useMoment, usePorts } from '../../../hooks/index.ts';

export function useAddToCalendar(): (visit: Consultation) => void {
  const { files } = usePorts();
  const { timeZone } = useMoment();
  return visit =>
    void files
      .share({
        name: `consultation-${dateIn(visit.slotStart, timeZone)}.ics`,
        mimeType: 'text/calendar',
        content: visitCalendarFile(visit),
      })
      .catch(() => toast('The calendar file could not be shared. Try again.', { tone: 'danger' }));
}
