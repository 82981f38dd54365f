import type { ReactNode } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { MemberRecord } from '../components/MemberRecord.tsx';

export function MemberRecordScreen(): ReactNode {
  const navigator = useNavigator();
  const { memberId, tab } = useParams<'MemberRecord'>();
  return <MemberRecord key={memberId} memberId={memberId} tab={tab} onBack={navigator.goBack} />;
}
