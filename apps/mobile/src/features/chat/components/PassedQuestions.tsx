import type { ReactNode } from 'react';
import { Banner } from '../../../components/index.ts';
import { usePassedQuestions } from '../hooks/usePassedQuestions.ts';

/** The member expects the answer in the doctor's thread, which lacks the question. */
export function PassedQuestions({ memberId }: { memberId: string }): ReactNode {
  return usePassedQuestions(memberId).map(({ id, text }) => <Banner key={id} text={text} />);
}
