import { firstName, formatDate, NewDiaryComment, type PlainDate } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { Button, FailureBanner, Sheet, TextField } from '../../../components/index.ts';
import { newId, useSchemaForm } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useAddDiaryComment } from '../hooks/useDiaryComments.ts';

interface CommentSheetProps extends OfMember {
  date: PlainDate;
  onClose: () => void;
}

export function CommentSheet({ member, date, onClose }: CommentSheetProps): ReactNode {
  const comment = useAddDiaryComment();
  const [id] = useState(() => newId());
  const form = useSchemaForm(NewDiaryComment, { id, date, text: '' }, async body => {
    await comment.mutateAsync({ params: { id: member.userId }, body });
    onClose();
  });

  return (
    <Sheet
      title="Comment on this day"
      caption={formatDate(date, 'EEEE d MMMM')}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button text="Send comment" busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <TextField
        label="Comment"
        hint={`${firstName(member.displayName)} sees it in the diary and in your chat.`}
        multiline
        autoFocus
        {...form.field('text')}
      />
    </Sheet>
  );
}
