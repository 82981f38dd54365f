import type { DraftValues } from '@stepwell/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../../hooks/index.ts';
import { noteSaved, savedDraftsQuery } from '../service/savedDrafts.ts';
import { isAt, type UnsavedDraft, unsavedDrafts } from '../store/unsavedDrafts.ts';

export interface Draft {
  /** Null while nothing has been written. */
  values: DraftValues | null;
  status: 'none' | 'saving' | 'saved' | 'unsaved';
  /** Why the server will not take it. */
  refusal?: string;
  keep: (values: DraftValues) => void;
  discard: () => void;
  /** Wraps the request that publishes it, in which the server drops it. A failure keeps it. */
  publish: <T>(request: () => Promise<T>) => Promise<T>;
}

interface DraftQuery {
  data: Draft | undefined;
  error: unknown;
  refetch: () => unknown;
}

function statusOf(values: DraftValues | null, unsaved?: UnsavedDraft): Draft['status'] {
  if (!values) return 'none';
  if (!unsaved) return 'saved';
  return unsaved.failed ? 'unsaved' : 'saving';
}

/** The signed-in person's draft about a member, as a query for `Loaded`. */
export function useDraft(memberId: string, key: string): DraftQuery {
  const session = useSession();
  const address = { authorId: session.account.userId, memberId, key };
  const unsaved = useStore(unsavedDrafts.state, ({ drafts }) => drafts.find(isAt(address)));
  // Read afresh on opening, since the author may have gone on with it on another device.
  const { data, error, refetch, isFetchedAfterMount } = useQuery({
    ...savedDraftsQuery(session, memberId),
    refetchOnMount: 'always',
  });

  // Once open it stays open, so that no later failure takes an editor away.
  const [openFor, setOpenFor] = useState<string>();
  if (openFor !== memberId) {
    if (unsaved || (data && isFetchedAfterMount)) setOpenFor(memberId);
    return { data: undefined, error, refetch };
  }

  const values = (unsaved ?? data?.items.find(draft => draft.key === key))?.values ?? null;
  const draft: Draft = {
    values,
    status: statusOf(values, unsaved),
    refusal: unsaved?.refusal,
    keep: typed => unsavedDrafts.keep(address, typed),
    discard: () => unsavedDrafts.keep(address, null),
    async publish(request) {
      const result = await unsavedDrafts.publish(address, request);
      noteSaved(session, { ...address, values: null });
      return result;
    },
  };
  return { data: draft, error, refetch };
}
