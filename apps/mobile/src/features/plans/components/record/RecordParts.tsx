import { PLAN_NAMES, shortDate } from '@stepwell/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { Button, IconDisc, ListRow, Row, Text } from '../../../../components/index.ts';
import { useToday } from '../../../../hooks/index.ts';
import { type OfMember, useNavigator } from '../../../../navigation/index.ts';
import { useOwnPlanKind } from '../../hooks/usePlanRole.ts';
import { usePlanVersions } from '../../hooks/usePlanVersions.ts';
import { versionName } from '../../wording.ts';
import { ReadTag } from './ReadTag.tsx';

export function PlanRow({ member }: OfMember): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const kind = useOwnPlanKind();
  const versions = usePlanVersions(member.userId, kind).data?.items;
  const current = versions?.at(-1);
  return (
    <ListRow
      start={<IconDisc icon={ClipboardList} color="plan" />}
      title={current ? versionName(current) : PLAN_NAMES[kind]}
      detail={versions?.length === 0 ? 'Not written yet' : null}
      onPress={() => navigator.setParams({ tab: 'plan' })}
    >
      {current && (
        <Row wrap gap="xs">
          <Text variant="secondary" color="muted">{`Sent ${shortDate(current.date, today)}`}</Text>
          <ReadTag plan={current} />
        </Row>
      )}
    </ListRow>
  );
}

export function PlanActions({ member: { userId: memberId } }: OfMember): ReactNode {
  const navigator = useNavigator();
  const kind = useOwnPlanKind();
  const isFirst = usePlanVersions(memberId, kind).data?.items.length === 0;
  return (
    <>
      <Button
        text={isFirst ? 'Write plan' : 'Revise plan'}
        icon={ClipboardList}
        look="grey"
        small
        onPress={() => navigator.navigate('PlanEditor', { memberId, kind })}
      />
      <Button
        text="Write review"
        icon={NotebookPen}
        small
        onPress={() => navigator.navigate('ReviewEditor', { memberId })}
      />
    </>
  );
}
