import type { Consultation } from '@stepwell/domain';

export interface VisitSheetProps {
  visit: Consultation;
  onClose: () => void;
}
