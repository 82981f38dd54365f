import { canMoveVisit, type Consultation, VisitNote } from '@stepwell/domain';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import {
  ChoiceField,
  Column,
  confirm,
  FailureBanner,
  OnlineButton,
  TextField,
  toast,
} from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { DraftBar } from '../../drafts/components/DraftBar.tsx';
import type { Draft } from '../../drafts/hooks/useDraft.ts';
import { useDraftForm } from '../../drafts/hooks/useDraftForm.ts';
import { useVisitMove } from '../hooks/useVisitMove.ts';

const OUTCOMES = { attended: 'Attended', not_attended: 'Not attended' };
const ACTIONS = { attended: 'Sign and mark done', not_attended: 'Sign as not attended' };

export function NoteEditor({ visit, draft }: { visit: Consultation; draft: Draft }): ReactNode {
  const sign = useVisitMove('sign');
  const canSign = canMoveVisit(visit, 'sign', 'doctor', useMoment().now);
  const form = useDraftForm(
    draft,
    VisitNote,
    { outcome: 'attended', notes: '', summary: '' },
    async note => {
      const sure = await confirm({
        title: 'Sign this note?',
        text: `It cannot be changed afterwards, only added to. ${visit.memberName} gets ${note.summary ? 'the' : 'no'} summary.`,
        action: 'Sign',
        cancel: 'Keep editing',
      });
      if (!sure) return;
      await draft.publish(() => sign(visit.id, note));
      toast('Note signed.');
    },
  );
  return (
    <Column gap="md">
      <ChoiceField label="Outcome" hideLabel options={OUTCOMES} {...form.field('outcome')} />
      <TextField
        label="Clinical note"
        multiline
        optional={form.values.outcome === 'not_attended'}
        hint="Not shown in the member’s app. Once signed, it is part of their data export."
        style={{ minHeight: 160 }}
        {...form.field('notes')}
      />
      <TextField
        label="Summary for the member"
        multiline
        optional
        hint="They read it under their past consultations."
        {...form.field('summary')}
      />
      <Column>
        <DraftBar draft={draft} />
        <FailureBanner message={form.error} />
      </Column>
      <OnlineButton
        text={canSign ? ACTIONS[form.values.outcome] : 'Sign once the visit has started'}
        icon={Signature}
        disabled={!canSign}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </Column>
  );
}
