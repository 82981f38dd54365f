import { planAsTyped, planDraftKey, type PlanVersion, Problem, weightText } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Button, Loaded, LoadFailure, Row, Screen, Tag } from '../../../components/index.ts';
import { useMemberProfile, useSession, useToday, useUnits } from '../../../hooks/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { useDraft } from '../../drafts/hooks/useDraft.ts';
import { ChangesCard } from '../components/ChangesCard.tsx';
import { SignedPlan } from '../components/CurrentPlan.tsx';
import { mayReplaceDraft } from '../components/editor/mayReplaceDraft.ts';
import { PlanUpdateCard } from '../components/PlanUpdateCard.tsx';
import { ReadTag } from '../components/record/ReadTag.tsx';
import { useMayWritePlan } from '../hooks/usePlanRole.ts';
import { usePlanUpdate } from '../hooks/usePlanUpdate.ts';
import { usePlanVersions } from '../hooks/usePlanVersions.ts';
import { daysInForce, versionName } from '../wording.ts';

interface VersionProps {
  plan: PlanVersion;
  versions: PlanVersion[];
}

function VersionChanges({ plan, versions }: VersionProps): ReactNode {
  const since = versions[plan.version - 2];
  const title = since ? `What changed since version ${since.version}` : 'Where the plan began';
  return <ChangesCard title={title} plan={plan} since={since} />;
}

/** A member who arrives from a chat can acknowledge the version here. */
function OwnVersionChanges({ plan, versions }: VersionProps): ReactNode {
  const update = usePlanUpdate(plan.kind);
  if (update?.plan.id === plan.id) return <PlanUpdateCard update={update} />;
  return <VersionChanges plan={plan} versions={versions} />;
}

function Version({ plan, versions }: VersionProps): ReactNode {
  const { member } = useSession();
  const next = versions[plan.version];
  const Changes = member ? OwnVersionChanges : VersionChanges;
  return (
    <>
      <Row wrap>
        <Tag text={next ? 'Earlier version' : 'Current'} tone={next ? 'warning' : 'plan'} />
        <Tag text={daysInForce(plan, next, useToday())} />
        <Tag text={`At ${weightText(plan.weightKg, useUnits())}`} />
        {!!plan.dose && <Tag text={`On ${plan.dose}`} />}
        {!member && <ReadTag plan={plan} />}
      </Row>
      <Changes plan={plan} versions={versions} />
      <SignedPlan plan={plan} />
    </>
  );
}

function StartFromButton({ plan, versions }: VersionProps): ReactNode {
  const navigator = useNavigator();
  const { userId: memberId, kind } = plan;
  const draft = useDraft(memberId, planDraftKey(kind)).data;
  const start = async (): Promise<void> => {
    if (!draft || !(await mayReplaceDraft(draft))) return;
    draft.keep(planAsTyped(plan, versions.length));
    navigator.replace('PlanEditor', { memberId, kind });
  };
  return (
    <Button
      text="Start from this version"
      look="tinted"
      disabled={!draft}
      onPress={() => void start()}
    />
  );
}

/** Read-only, for the member and their care team. */
export function PlanVersionScreen(): ReactNode {
  const { memberId, kind, version } = useParams<'PlanVersion'>();
  const query = usePlanVersions(memberId, kind);
  const mayWrite = useMayWritePlan(kind);
  const versions = query.data?.items ?? [];
  const plan = versions[Number(version) - 1];
  return (
    <Screen
      title={plan ? versionName(plan) : 'Plan'}
      caption={useMemberProfile(memberId).data?.displayName}
      footer={plan && mayWrite && <StartFromButton plan={plan} versions={versions} />}
    >
      <Loaded query={query} skeleton={[24, 200, 150]}>
        {() =>
          plan ? (
            <Version plan={plan} versions={versions} />
          ) : (
            <LoadFailure error={Problem.notFound()} onRetry={query.refetch} />
          )
        }
      </Loaded>
    </Screen>
  );
}
