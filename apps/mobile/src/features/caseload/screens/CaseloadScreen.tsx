import { useIsFocused } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useEffect, useId } from 'react';
import { EmptyState, SplitView } from '../../../components/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { useIsWide } from '../../../theme/index.ts';
import { MemberRecord } from '../../record/components/MemberRecord.tsx';
import { Worklist } from '../components/Worklist.tsx';
import { useWorklistKeys } from '../hooks/useWorklistKeys';

export function CaseloadScreen(): ReactNode {
  const navigator = useNavigator();
  const { kind, memberId, tab } = useParams<'Caseload'>() ?? {};
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const [worklistId, recordId] = [useId(), useId()];
  useWorklistKeys(worklistId, recordId);

  // A wide window's address, opened in a narrow one, still leads to the member.
  useEffect(() => {
    if (isWide || !isFocused || !memberId) return;
    navigator.setParams({ memberId: undefined, tab: undefined });
    navigator.navigate('MemberRecord', { memberId, tab });
  }, [navigator, isWide, isFocused, memberId, tab]);

  const open = (id: string): void =>
    isWide
      ? navigator.setParams({ memberId: id, tab: undefined })
      : navigator.navigate('MemberRecord', { memberId: id });

  return (
    <SplitView
      listId={worklistId}
      detailId={recordId}
      list={
        <Worklist
          kind={kind}
          onFilter={chosen => navigator.setParams({ kind: chosen })}
          openId={memberId}
          onOpen={open}
        />
      }
    >
      {memberId ? (
        <MemberRecord key={memberId} memberId={memberId} tab={tab} />
      ) : (
        <EmptyState
          icon={Users}
          title="Choose a member"
          text="Those who need you most are at the top. The arrow keys move through the list, and Enter opens a record."
        />
      )}
    </SplitView>
  );
}
