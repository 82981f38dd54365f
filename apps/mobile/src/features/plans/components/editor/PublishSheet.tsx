import {
  dateIn,
  firstName,
  lowTargetsWarning,
  PlainDate,
  planChanges,
  type PlanContent,
  PlanReason,
  planReviewDate,
  type PlanVersion,
  plusDays,
  type Profile,
  type TypedPlan,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  Banner,
  Button,
  Card,
  Checkbox,
  DateField,
  FailureBanner,
  Sheet,
  Text,
  TextField,
  toast,
} from '../../../../components/index.ts';
import { type Bound, type SchemaForm, useMoment, useSchemaForm } from '../../../../hooks/index.ts';
import type { Draft } from '../../../drafts/hooks/useDraft.ts';
import { usePublishPlan } from '../../hooks/usePublishPlan.ts';
import { planNoun } from '../../wording.ts';
import { ChangeList } from '../ChangeList.tsx';
import { PlanContentCards } from '../PlanContentCards.tsx';
import { MacroEnergy } from './MacroEnergy.tsx';
import { NewerVersion } from './NewerVersion.tsx';

const Release = z.object({
  reason: PlanReason,
  reviewOn: PlainDate,
  lowTargetsConfirmed: z.boolean(),
});

interface PublishSheetProps {
  member: Profile;
  versions: PlanVersion[];
  content: PlanContent;
  draft: Draft;
  editor: SchemaForm<TypedPlan>;
  onClose: () => void;
  onPublished: () => void;
}

export function PublishSheet({
  member,
  versions,
  content,
  draft,
  editor,
  onClose,
  onPublished,
}: PublishSheetProps): ReactNode {
  const today = dateIn(useMoment().now, member.timeZone);
  const publish = usePublishPlan(member.userId, draft);
  const { basedOn, reason, reviewOn } = editor.values;
  const form = useSchemaForm(
    Release,
    { reason, reviewOn: reviewOn || planReviewDate(today), lowTargetsConfirmed: false },
    async release => {
      await publish({ ...content, ...release, basedOn });
      onPublished();
      toast(`Version ${basedOn + 1} published.`);
    },
  );
  const keptInDraft = (name: 'reason' | 'reviewOn'): Bound<string> => ({
    ...form.field(name),
    onChange(value) {
      form.field(name).onChange(value);
      editor.field(name).onChange(value);
    },
  });

  const base = versions[basedOn - 1];
  const changes = base && planChanges(base, content);
  const unchanged = changes?.count === 0;
  const lowTargets = content.kind === 'care' && lowTargetsWarning(content);

  return (
    <Sheet
      title={`Publish version ${basedOn + 1}`}
      caption={`${member.displayName}’s ${planNoun(content.kind)}`}
      onClose={onClose}
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button
            text="Publish"
            disabled={unchanged}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <NewerVersion
        versions={versions}
        written={content}
        basedOn={{
          value: basedOn,
          onChange(version) {
            editor.field('basedOn').onChange(version);
            form.reset(form.values);
          },
        }}
      />
      {!changes && <PlanContentCards content={content} />}
      {unchanged && (
        <Banner text={`Nothing differs from version ${basedOn}, so there is nothing to publish.`} />
      )}
      {changes && !unchanged && (
        <Card tone="accent">
          <Text variant="heading">{`Changes from version ${basedOn}`}</Text>
          <ChangeList changes={changes} />
        </Card>
      )}
      {content.kind === 'care' && <MacroEnergy targets={content} />}
      {!!lowTargets && (
        <Card tone="warning">
          <Checkbox
            label="These low targets are intended"
            detail={lowTargets}
            {...form.field('lowTargetsConfirmed')}
          />
        </Card>
      )}
      <TextField
        label="Reason"
        optional={!base}
        hint={`${firstName(member.displayName)} reads this with the plan.`}
        multiline
        {...keptInDraft('reason')}
      />
      {content.kind === 'care' && (
        <DateField label="Next review" min={plusDays(today, 1)} {...keptInDraft('reviewOn')} />
      )}
    </Sheet>
  );
}
