import { type DoseStep, type PlainDate, type StepFacts, stepFacts } from '@stepwell/domain';
import { type JoinedReads, joinReads, useMemberLogs } from '../../../hooks/index.ts';
import { useDoses } from '../../treatment/hooks/useDoses.ts';

export function useStepFacts(
  memberId: string,
  step: DoseStep,
  today: PlainDate,
): JoinedReads<StepFacts> {
  return joinReads(
    [useDoses(memberId), useMemberLogs(memberId, 'symptom'), useMemberLogs(memberId, 'weight')],
    (doses, checkIns, weights) => stepFacts(step, { doses, checkIns, weights }, today),
  );
}
