import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../../components/index.ts';
import { useMemberProfile } from '../../../hooks/index.ts';
import { type OfMember, useParams } from '../../../navigation/index.ts';
import { PrescriptionEditor } from '../components/PrescriptionEditor.tsx';
import { usePrescribingFacts } from '../hooks/usePrescribing.ts';

function WithFacts({ member }: OfMember): ReactNode {
  const { change } = useParams<'PrescriptionEditor'>();
  const facts = usePrescribingFacts(member);
  if (facts.data)
    return <PrescriptionEditor member={member} facts={facts.data} isSwitch={change === 'switch'} />;
  return (
    <Screen title="Prescription">
      <Loaded query={facts}>{() => null}</Loaded>
    </Screen>
  );
}

export function PrescriptionEditorScreen(): ReactNode {
  const member = useMemberProfile(useParams<'PrescriptionEditor'>().memberId);
  if (member.data) return <WithFacts key={member.data.userId} member={member.data} />;
  return (
    <Screen title="Prescription">
      <Loaded query={member}>{() => null}</Loaded>
    </Screen>
  );
}
