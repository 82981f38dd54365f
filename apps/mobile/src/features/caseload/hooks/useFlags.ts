import { caseloadRoutes as routes } from '@stepwell/domain';
import { useEffect, useRef } from 'react';
import { type Read, useRead, useSession, useWrite } from '../../../hooks/index.ts';
import { useHistoryVersions } from '../../prescribing/hooks/useHistory.ts';

export function useFlagNotes(id: string): Read<typeof routes.notes> {
  return useRead(routes.notes, { params: { id } });
}

/** From the medical history, so for doctors only. Null while that is unanswered. */
export function useMemberPhone(id: string): string | null | undefined {
  const versions = useHistoryVersions(id).data?.items;
  return versions && (versions.at(-1)?.phone ?? null);
}

export function useMarkOpened(id: string): () => void {
  const { mutate } = useWrite(routes.markOpened);
  return () => mutate({ params: { id } });
}

/**
 * Opening a record opens the urgent flags that it has then. One that arrives later stays unopened
 * until the doctor acts on it, since a window left open has nobody in front of it.
 */
export function useRecordFlags(id: string): Read<typeof routes.flags> {
  const { role } = useSession().account;
  const flags = useRead(routes.flags, { params: { id } });
  const markOpened = useMarkOpened(id);
  const shown = useRef(false);
  useEffect(() => {
    if (shown.current || !flags.isSuccess || flags.isFetching) return;
    shown.current = true;
    if (role === 'doctor' && flags.data.items.some(({ urgency }) => urgency === 'urgent'))
      markOpened();
  });
  return flags;
}

/** Snoozes the flag if given days, and otherwise resolves it. */
export function useCloseFlag(
  id: string,
  flagId: string,
): (note: string, days?: number) => Promise<void> {
  const resolve = useWrite(routes.resolve);
  const snooze = useWrite(routes.snooze);
  const params = { id, flagId };
  return (note, days) =>
    days
      ? snooze.mutateAsync({ params, body: { note, days } })
      : resolve.mutateAsync({ params, body: { note } });
}
