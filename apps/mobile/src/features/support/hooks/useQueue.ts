import { canClaimCallBack, type QueueView, supportRoutes } from '@stepwell/domain';
import { type PagedList, useMoment, usePagedList, useSession } from '../../../hooks/index.ts';
import { useCallBacks } from './useCallBacks.ts';

export function useQueue(view: QueueView): PagedList<typeof supportRoutes.queue> {
  return usePagedList(supportRoutes.queue, { view });
}

/** Unclaimed chats, the agent's own unanswered chats, and due call backs that no colleague holds. */
export function useQueueBadgeCount(): number {
  const { userId } = useSession().account;
  const { now } = useMoment();
  const counts = useQueue('waiting').firstPage?.counts;
  const dueCallBacks = (useCallBacks().data ?? []).filter(
    callBack =>
      callBack.windowStart <= now &&
      (callBack.agentId === userId || canClaimCallBack(callBack, now)),
  );
  return (counts?.waiting ?? 0) + (counts?.mineUnanswered ?? 0) + dueCallBacks.length;
}
