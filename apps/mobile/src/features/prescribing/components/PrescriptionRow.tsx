import { doseText, leadingVersion, nextDose } from '@stepwell/domain';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { IconDisc, ListRow, Row } from '../../../components/index.ts';
import { type OfMember, useNavigator } from '../../../navigation/index.ts';
import { medicineIcon, whenText } from '../../treatment/components/doseWords.ts';
import { StatusTag } from '../../treatment/components/PrescriptionStatus.tsx';
import { useDoses } from '../../treatment/hooks/useDoses.ts';
import { useMembersMoment } from '../../treatment/hooks/useMembersMoment.ts';
import { usePrescriptionVersions } from '../hooks/usePrescribing.ts';

export function PrescriptionRow({ member }: OfMember): ReactNode {
  const navigator = useNavigator();
  const moment = useMembersMoment(member);
  const versions = usePrescriptionVersions(member.userId).data?.items;
  const next = nextDose(useDoses(member.userId).data ?? [], moment);
  if (!versions) return null;

  const current = leadingVersion(versions, moment.now);
  return (
    <ListRow
      title={current ? doseText(current) : 'No prescription yet'}
      detail={next && `Next dose ${whenText(next.dueAt, moment)}`}
      start={<IconDisc icon={current ? medicineIcon(current) : Syringe} />}
      onPress={() => navigator.setParams({ tab: 'prescription' })}
    >
      {current && current.status !== 'active' && (
        <Row>
          <StatusTag version={current} today={moment.today} />
        </Row>
      )}
    </ListRow>
  );
}
