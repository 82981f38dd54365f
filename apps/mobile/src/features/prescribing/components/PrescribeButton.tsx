import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { Button } from '../../../components/index.ts';
import { type OfMember, useNavigator } from '../../../navigation/index.ts';
import { useMayPrescribe, usePrescriptionVersions } from '../hooks/usePrescribing.ts';

export function PrescribeButton({ member: { userId: memberId } }: OfMember): ReactNode {
  const navigator = useNavigator();
  const isFirst = usePrescriptionVersions(memberId).data?.items.length === 0;
  if (!useMayPrescribe()) return null;
  return (
    <Button
      text={isFirst ? 'Write prescription' : 'Change prescription'}
      icon={Syringe}
      look="tinted"
      small
      onPress={() => navigator.navigate('PrescriptionEditor', { memberId })}
    />
  );
}
