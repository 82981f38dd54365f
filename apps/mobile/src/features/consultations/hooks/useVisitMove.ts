import {
  consultationRoutes as routes,
  OPEN_SLOTS_TOPIC,
  Problem,
  type Sent,
  type VisitAction,
  type VisitRequest,
} from '@stepwell/domain';
import { useSession, useWrite } from '../../../hooks/index.ts';

type Routes = typeof routes;
type Move = VisitAction & keyof Routes;
type Bodies = { [Name in Move]: Sent<Routes[Name]>['body'] };

export function useVisitMove<Name extends Move>(
  name: Name,
): (id: string, body: Bodies[Name]) => Promise<unknown> {
  const { mutateAsync } = useWrite(routes[name]);
  return (id, body) => mutateAsync({ params: { id }, body } as Sent<Routes[Name]>);
}

export function useRequestSlot(): (slotId: string, request: VisitRequest) => Promise<void> {
  const session = useSession();
  const send = useVisitMove('request');
  return async (slotId, request) => {
    try {
      await send(slotId, request);
    } catch (error) {
      // An earlier try got through, and only its answer was lost.
      if (error instanceof Problem && error.code === 'already_requested') return;
      throw error;
    } finally {
      void session.refetch(OPEN_SLOTS_TOPIC);
    }
  };
}
