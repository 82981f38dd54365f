import { type CallBack, callBackRoutes } from '@stepwell/domain';
import { type JoinedReads, joinReads, useRead } from '../../../hooks/index.ts';

/** A member's latest, or for an agent all that are open. */
export function useCallBacks(): JoinedReads<CallBack[]> {
  return joinReads([useRead(callBackRoutes.list)], ({ items }) => items);
}
