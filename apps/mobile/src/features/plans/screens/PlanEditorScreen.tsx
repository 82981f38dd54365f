import { planDraftKey } from '@stepwell/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../../components/index.ts';
import { useMemberProfile } from '../../../hooks/index.ts';
import { useParams } from '../../../navigation/index.ts';
import { useDraft } from '../../drafts/hooks/useDraft.ts';
import { EditorLoading } from '../components/editor/EditorLoading.tsx';
import { PlanEditor } from '../components/editor/PlanEditor.tsx';
import { useMayWritePlan } from '../hooks/usePlanRole.ts';
import { usePlanVersions } from '../hooks/usePlanVersions.ts';

export function PlanEditorScreen(): ReactNode {
  const { memberId, kind } = useParams<'PlanEditor'>();
  const member = useMemberProfile(memberId);
  const versions = usePlanVersions(memberId, kind);
  const draft = useDraft(memberId, planDraftKey(kind));

  if (!useMayWritePlan(kind)) {
    return (
      <Screen title="Plan">
        <EmptyState
          icon={Lock}
          title="This plan is the doctor’s to write"
          text="You can read it in the member’s record."
        />
      </Screen>
    );
  }
  if (!member.data || !versions.data || !draft.data)
    return <EditorLoading title="Plan" queries={[member, versions, draft]} />;
  return (
    <PlanEditor
      key={memberId + kind}
      member={member.data}
      kind={kind}
      versions={versions.data.items}
      draft={draft.data}
    />
  );
}
