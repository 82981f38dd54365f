import { confirm } from '../../../../components/index.ts';
import type { Draft } from '../../../drafts/hooks/useDraft.ts';

export async function mayReplaceDraft({ values }: Draft): Promise<boolean> {
  return (
    !values ||
    confirm({
      title: 'Replace your draft?',
      text: 'What you have written so far will be lost.',
      action: 'Replace',
      danger: true,
    })
  );
}
