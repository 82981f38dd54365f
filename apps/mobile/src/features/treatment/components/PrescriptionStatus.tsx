import {
  type PlainDate,
  type Prescription,
  PRESCRIPTION_STATUS_NAMES,
  regimenText,
  shortDate,
} from '@stepwell/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { Banner, Tag } from '../../../components/index.ts';

const TONES = { active: 'success', paused: 'warning', ended: 'muted' } as const;

interface Props {
  version: Prescription;
  today: PlainDate;
}

export function StatusTag({ version: { status, effectiveOn }, today }: Props): ReactNode {
  if (effectiveOn > today) return <Tag text="Not started" tone="accent" />;
  return <Tag text={PRESCRIPTION_STATUS_NAMES[status]} tone={TONES[status]} />;
}

export function ComingChange({ version, today }: Props): ReactNode {
  const { status, effectiveOn } = version;
  return (
    <Banner
      tone="accent"
      icon={CalendarClock}
      title={`From ${shortDate(effectiveOn, today)}:`}
      text={status === 'active' ? regimenText(version) : PRESCRIPTION_STATUS_NAMES[status]}
    />
  );
}
