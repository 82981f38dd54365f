import {
  doseText,
  intervalText,
  leadingVersion,
  type Prescription,
  PRESCRIPTION_STATUS_NAMES,
  productFor,
} from '@stepwell/domain';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { IconDisc, ListRow, Tag } from '../../../components/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useMembersMoment, usePrescriptionVersions } from '../hooks/usePrescribing.ts';

const STATUS_TONES = { active: 'success', paused: 'warning', ended: 'muted' } as const;

export function StatusTag({
  member,
  version: { status, effectiveOn },
}: OfMember & { version: Prescription }): ReactNode {
  if (effectiveOn > useMembersMoment(member).today) return <Tag text="Not started" tone="accent" />;
  return <Tag text={PRESCRIPTION_STATUS_NAMES[status]} tone={STATUS_TONES[status]} />;
}

export function PrescriptionRow({ member }: OfMember): ReactNode {
  const { now } = useMembersMoment(member);
  const versions = usePrescriptionVersions(member.userId).data?.items;
  if (!versions) return null;
  const current = leadingVersion(versions, now);
  if (!current) return <ListRow title="No prescription yet" start={<IconDisc icon={Syringe} />} />;
  return (
    <ListRow
      title={doseText(current)}
      detail={`Version ${current.version} · ${intervalText(current.frequencyDays)}`}
      start={<IconDisc icon={productFor(current)?.route === 'tablet' ? Pill : Syringe} />}
      end={<StatusTag member={member} version={current} />}
    />
  );
}
