import { type PlanContent, type PlanRelease, planRoutes, Problem } from '@stepwell/domain';
import { useWrite } from '../../../hooks/index.ts';
import type { Draft } from '../../drafts/hooks/useDraft.ts';

export function usePublishPlan(
  memberId: string,
  draft: Draft,
): (order: PlanContent & PlanRelease) => Promise<void> {
  const care = useWrite(planRoutes.publishCarePlan);
  const diet = useWrite(planRoutes.publishDietPlan);
  const params = { id: memberId };
  return async body => {
    try {
      await draft.publish<unknown>(() =>
        body.kind === 'care'
          ? care.mutateAsync({ params, body })
          : diet.mutateAsync({ params, body }),
      );
    } catch (error) {
      // An earlier try got through, and only its answer was lost.
      if (error instanceof Problem && error.code === 'already_published') draft.discard();
      else throw error;
    }
  };
}
