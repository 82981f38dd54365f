import {
  planAsTyped,
  type PlanContent,
  type PlanKind,
  type PlanVersion,
  type Profile,
  typedPlan,
} from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { Button, Column, LinkButton, Row, Screen, Section } from '../../../../components/index.ts';
import { useNavigator } from '../../../../navigation/index.ts';
import { useIsWide } from '../../../../theme/index.ts';
import { DraftBar } from '../../../drafts/components/DraftBar.tsx';
import type { Draft } from '../../../drafts/hooks/useDraft.ts';
import { useDraftForm } from '../../../drafts/hooks/useDraftForm.ts';
import { planNoun } from '../../wording.ts';
import { mayReplaceDraft } from './mayReplaceDraft.ts';
import { MemberFacts, PlanOutcome } from './MemberContext.tsx';
import { NewerVersion } from './NewerVersion.tsx';
import { CareFields, DietFields } from './PlanFields.tsx';
import { PublishSheet } from './PublishSheet.tsx';
import { TemplatesSheet } from './TemplatesSheet.tsx';

interface PlanEditorProps {
  member: Profile;
  kind: PlanKind;
  versions: PlanVersion[];
  draft: Draft;
}

export function PlanEditor({ member, kind, versions, draft }: PlanEditorProps): ReactNode {
  const navigator = useNavigator();
  const isWide = useIsWide();
  const [sheet, setSheet] = useState<'templates' | 'publish'>();
  const current = versions.at(-1);
  const schema = typedPlan(kind);
  const form = useDraftForm(draft, schema, planAsTyped(current, versions.length), () =>
    setSheet('publish'),
  );
  const written = schema.safeParse(form.values).data;

  const closeSheet = (): void => setSheet(undefined);
  const leave = (): void => {
    closeSheet();
    navigator.goBack();
  };
  const startFrom = async (template: PlanContent): Promise<void> => {
    if (!(await mayReplaceDraft(draft))) return;
    form.reset(planAsTyped(template, form.values.basedOn));
    closeSheet();
  };

  const facts = <MemberFacts member={member} current={current} />;
  const outcome = <PlanOutcome member={member} current={current} kind={kind} />;
  return (
    <Screen
      title={`${form.values.basedOn > 0 ? 'Revise' : 'Write'} ${planNoun(kind)}`}
      caption={member.displayName}
      footer={
        <Column>
          <DraftBar draft={draft} onDiscarded={leave} />
          <Button text="Preview and publish" onPress={form.submit} />
        </Column>
      }
    >
      <NewerVersion versions={versions} basedOn={form.field('basedOn')} written={written} />
      <Row gap="xl" align="flex-start">
        <Column grow gap="md">
          {!isWide && facts}
          <Section
            title={kind === 'care' ? 'Daily targets' : 'Meal suggestions'}
            action={<LinkButton text="Templates" onPress={() => setSheet('templates')} />}
          />
          {kind === 'care' ? <CareFields form={form} /> : <DietFields form={form} />}
          {!isWide && outcome}
        </Column>
        {isWide && (
          <Column gap="md" style={{ width: 280 }}>
            {facts}
            {outcome}
          </Column>
        )}
      </Row>
      {sheet === 'templates' && (
        <TemplatesSheet
          kind={kind}
          written={written}
          onUse={template => void startFrom(template)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'publish' && written && (
        <PublishSheet
          {...{ member, versions, draft }}
          content={written}
          editor={form}
          onClose={closeSheet}
          onPublished={leave}
        />
      )}
    </Screen>
  );
}
