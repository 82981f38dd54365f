import { caseloadRoutes } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/index.ts';
import { useRead } from '../../../hooks/index.ts';

/** What support has passed on. The member expects the answer in this thread, which lacks the question. */
export function PassedQuestions({ memberId }: { memberId: string }): ReactNode {
  return useRead(caseloadRoutes.flags, { params: { id: memberId } })
    .data?.items.filter(({ kind }) => kind === 'passed_by_support')
    .map(({ id, text }) => <Banner key={id} text={text} />);
}
