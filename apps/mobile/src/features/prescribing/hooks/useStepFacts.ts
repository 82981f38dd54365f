import {
  type DoseStep,
  type PlainDate,
  type StepFacts,
  stepFacts,
  treatmentRoutes,
} from '@stepwell/domain';
import { useMemberLogs, useRead } from '../../../hooks/index.ts';
import { type JoinedReads, joinReads } from './joinReads.ts';

export function useStepFacts(
  memberId: string,
  step: DoseStep,
  today: PlainDate,
): JoinedReads<StepFacts> {
  return joinReads(
    [
      useRead(treatmentRoutes.doses, { params: { id: memberId } }),
      useMemberLogs(memberId, 'symptom'),
      useMemberLogs(memberId, 'weight'),
    ],
    (doses, checkIns, weights) => stepFacts(step, { doses: doses.items, checkIns, weights }, today),
  );
}
