import { caseloadRoutes, type Flag } from '@stepwell/domain';
import { useRead } from '../../../hooks/index.ts';

/** The open flags that support has raised for the member's doctor. */
export function usePassedQuestions(memberId: string): Flag[] {
  const flags = useRead(caseloadRoutes.flags, { params: { id: memberId } }).data?.items ?? [];
  return flags.filter(({ kind }) => kind === 'passed_by_support');
}
