import {
  dateIn,
  dayAndTime,
  type Dose,
  DOSE_STATUS_NAMES,
  doseText,
  type Moment,
  shortDate,
  siteName,
} from '@stepwell/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconDisc, ListRow, SyncMark, Tag } from '../../../components/index.ts';
import { useLog } from '../../../hooks/index.ts';
import type { DoseRequest } from '../hooks/useDoseForm.ts';

const LOOKS = {
  due: { icon: Clock, tone: 'accent' },
  taken: { icon: Check, tone: 'success' },
  skipped: { icon: Minus, tone: 'muted' },
  missed: { icon: X, tone: 'danger' },
} as const;

interface DoseRowProps {
  dose: Dose;
  moment: Moment;
  /** A medicine that the screen already names. */
  usualMedicine?: string;
}

export function DoseRow({
  dose,
  moment,
  usualMedicine,
  ...row
}: DoseRowProps & { footer?: ReactNode; onPress?: () => void }): ReactNode {
  const { status, dueDate, dueAt, takenAt, site, reason } = dose;
  const { icon, tone } = LOOKS[status];
  const onAnotherDay = takenAt && dateIn(takenAt, moment.timeZone) !== dueDate;
  const details = [
    dose.medicine === usualMedicine ? `${dose.doseMg} mg` : doseText(dose),
    site && siteName(site),
    reason,
    onAnotherDay && `due ${shortDate(dueDate, moment.today)}`,
  ];
  return (
    <ListRow
      title={dayAndTime(takenAt ?? dueAt, moment)}
      detail={details.filter(Boolean).join(' · ')}
      start={<IconDisc icon={icon} color={tone} size={34} />}
      end={<Tag text={DOSE_STATUS_NAMES[status]} tone={tone} />}
      {...row}
    />
  );
}

/** The member's own, which opens to be logged or changed. */
export function OwnDoseRow({
  dose,
  onOpen,
  ...row
}: DoseRowProps & { onOpen: (request: DoseRequest) => void }): ReactNode {
  const status = dose.status === 'skipped' ? 'skipped' : 'taken';
  return (
    <DoseRow
      dose={dose}
      {...row}
      footer={<SyncMark entry={useLog('dose', dose.id)} />}
      onPress={() => onOpen({ dose, status })}
    />
  );
}
