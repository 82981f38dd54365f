import {
  dateIn,
  firstName,
  PlainDate,
  type Profile,
  REVIEW_DRAFT_KEY,
  TypedProgressReview,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  confirm,
  DateField,
  FailureBanner,
  Loaded,
  Screen,
  TextField,
  toast,
} from '../../../components/index.ts';
import { useMemberProfile, useMoment } from '../../../hooks/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { DraftBar } from '../../drafts/components/DraftBar.tsx';
import { type Draft, useDraft } from '../../drafts/hooks/useDraft.ts';
import { useDraftForm } from '../../drafts/hooks/useDraftForm.ts';
import { EditorLoading } from '../components/editor/EditorLoading.tsx';
import { LinesField } from '../components/editor/LinesField.tsx';
import { PeriodCard } from '../components/PeriodCard.tsx';
import { usePeriodFigures, usePublishReview, useReviews } from '../hooks/useReviews.ts';

interface ReviewEditorProps {
  member: Profile;
  draft: Draft;
  /** The day of the last review, or of joining. */
  from: PlainDate;
}

function ReviewEditor({ member, draft, from }: ReviewEditorProps): ReactNode {
  const navigator = useNavigator();
  const today = dateIn(useMoment().now, member.timeZone);
  const { mutateAsync: publish } = usePublishReview();
  const form = useDraftForm(
    draft,
    TypedProgressReview,
    { text: '', recommendations: [], from },
    async body => {
      const sure = await confirm({
        title: 'Publish this review?',
        text: `${firstName(member.displayName)} can read it at once, and it cannot be changed afterwards.`,
        action: 'Publish',
      });
      if (!sure) return;
      await draft.publish(() => publish({ params: { id: member.userId }, body }));
      navigator.goBack();
      toast('Review published.');
    },
  );
  const figures = usePeriodFigures(member.userId, PlainDate.safeParse(form.values.from).data);

  return (
    <Screen
      title="Write review"
      caption={member.displayName}
      footer={
        <Column>
          <FailureBanner message={form.error} />
          <DraftBar draft={draft} onDiscarded={navigator.goBack} />
          <Button text="Publish review" busy={form.isSubmitting} onPress={form.submit} />
        </Column>
      }
    >
      <Loaded query={figures} skeleton={[220]}>
        {period => <PeriodCard figures={period} />}
      </Loaded>
      <TextField
        label="Review"
        placeholder="How this period has gone"
        multiline
        style={{ minHeight: 120 }}
        {...form.field('text')}
      />
      <LinesField
        label="Recommendations"
        lineName="Recommendation"
        placeholder="One thing to do next"
        {...form.field('recommendations')}
      />
      <DateField
        label="Figures from"
        hint="The figures are kept as they stand when you publish."
        min={member.joinedOn}
        max={today}
        {...form.field('from')}
      />
    </Screen>
  );
}

export function ReviewEditorScreen(): ReactNode {
  const { memberId } = useParams<'ReviewEditor'>();
  const member = useMemberProfile(memberId);
  const reviews = useReviews(memberId);
  const draft = useDraft(memberId, REVIEW_DRAFT_KEY);
  if (!member.data || !reviews.data || !draft.data)
    return <EditorLoading title="Write review" queries={[member, reviews, draft]} />;
  const from = reviews.data.items.at(-1)?.date ?? member.data.joinedOn;
  return <ReviewEditor key={memberId} member={member.data} draft={draft.data} from={from} />;
}
