import {
  PLAN_DUE_TITLES,
  planDraftKey,
  type PlanKind,
  type PlanVersion,
  type Profile,
} from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { Banner, Button, Card, Row, Text } from '../../../../components/index.ts';
import { useNavigator } from '../../../../navigation/index.ts';
import { useHasDraft } from '../../../drafts/hooks/useHasDraft.ts';
import { usePlanPrompts } from '../../hooks/usePlanProgress.ts';
import { useMayWritePlan } from '../../hooks/usePlanRole.ts';
import { planNoun, versionName } from '../../wording.ts';
import { NoChangeSheet } from './NoChangeSheet.tsx';
import { ReadTag } from './ReadTag.tsx';

interface StatusProps {
  member: Profile;
  kind: PlanKind;
  current?: PlanVersion;
}

function Decisions({ member, kind, current }: StatusProps): ReactNode {
  const navigator = useNavigator();
  const hasDraft = useHasDraft(member.userId, planDraftKey(kind));
  // The version that was on screen, so that a newer one cannot be confirmed unread.
  const [checking, setChecking] = useState<PlanVersion>();
  return (
    <Row wrap>
      <Button
        text={hasDraft ? 'Continue draft' : `${current ? 'Revise' : 'Write'} ${planNoun(kind)}`}
        small
        grow
        onPress={() => navigator.navigate('PlanEditor', { memberId: member.userId, kind })}
      />
      {current && (
        <Button
          text="No change needed"
          look="grey"
          small
          grow
          onPress={() => setChecking(current)}
        />
      )}
      {checking && (
        <NoChangeSheet member={member} plan={checking} onClose={() => setChecking(undefined)} />
      )}
    </Row>
  );
}

/** Where a plan stands, and what its writer can do about it. */
export function PlanStatusCard(props: StatusProps): ReactNode {
  const { member, kind, current } = props;
  const reasons = usePlanPrompts(member, kind).map(({ text }) => text);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="heading" role="heading" aria-level={2}>
          {current ? versionName(current) : `No ${planNoun(kind)} yet`}
        </Text>
        {current && <ReadTag plan={current} />}
      </Row>
      {current && reasons.length > 0 && (
        <Banner title={`${PLAN_DUE_TITLES[kind]}:`} text={reasons.join(', ')} />
      )}
      {useMayWritePlan(kind) ? (
        <Decisions {...props} />
      ) : (
        <Text
          variant="secondary"
          color="muted"
        >{`${member.doctorName ?? 'The doctor'} writes this plan.`}</Text>
      )}
    </Card>
  );
}
