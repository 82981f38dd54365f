import { numberInLink, TypedMeetingLink } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet, TextField, toast } from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/index.ts';
import { useHours } from '../hooks/useSchedule.ts';
import { useVisitMove } from '../hooks/useVisitMove.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';
import type { VisitSheetProps } from '../types.ts';
import { MODE_ICONS } from './modeIcons.ts';

const FIELDS = {
  video: { label: 'Video link', inputMode: 'url', placeholder: 'https://' },
  phone: { label: 'Number for the member to call', inputMode: 'tel' },
} as const;

const WORDS = {
  confirm: { title: 'Confirm request', action: 'Confirm consultation', done: 'Confirmed.' },
  changeLink: { title: 'Change the link', action: 'Save link', done: 'Link saved.' },
};

/** Confirms a request, or corrects the link of one that is confirmed. */
export function LinkSheet({ visit, onClose }: VisitSheetProps): ReactNode {
  const move = visit.link ? 'changeLink' : 'confirm';
  const send = useVisitMove(move);
  const lastLink = useHours().data?.lastLinks[visit.mode];
  const known = visit.link ?? lastLink ?? '';
  const { done, ...words } = WORDS[move];
  // Null stands for the known link, which can arrive after the sheet has opened.
  const link = z
    .string()
    .nullable()
    .transform(typed => typed ?? known)
    .pipe(TypedMeetingLink);
  const form = useSchemaForm(z.object({ link }), { link: null }, async body => {
    await send(visit.id, body);
    onClose();
    toast(done);
  });
  return (
    <FormSheet {...words} caption={useVisitWords().whoAndWhen(visit)} form={form} onClose={onClose}>
      <TextField
        {...FIELDS[visit.mode]}
        icon={MODE_ICONS[visit.mode]}
        hint="The member is e-mailed and finds it in the app. It is remembered for next time."
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('link')}
        value={form.values.link ?? numberInLink(known) ?? known}
      />
    </FormSheet>
  );
}
