import { draftRoutes, type List, type StoredDraft, wholeList } from '@stepwell/domain';
import type { UseQueryOptions } from '@tanstack/react-query';
import { readQuery } from '../../../services/reads.ts';
import type { Session } from '../../../services/session.ts';
import type { UnsavedDraft } from '../store/unsavedDrafts.ts';

export function savedDraftsQuery(
  session: Session,
  memberId: string,
): UseQueryOptions<List<StoredDraft>> {
  return readQuery(session, draftRoutes.list, { params: { id: memberId } });
}

/** Brings the list in line with what the server now holds, without reading it again. */
export function noteSaved(session: Session, { memberId, key, values }: UnsavedDraft): void {
  session.queries.setQueryData<List<StoredDraft>>(
    savedDraftsQuery(session, memberId).queryKey,
    list =>
      list &&
      wholeList(
        list.items.filter(draft => draft.key !== key).concat(values ? { key, values } : []),
      ),
  );
}

export async function sendDraft(session: Session, draft: UnsavedDraft): Promise<void> {
  const params = { id: draft.memberId, key: draft.key };
  if (draft.values) await session.api(draftRoutes.save, { params, body: { values: draft.values } });
  else await session.api(draftRoutes.discard, { params });
  noteSaved(session, draft);
}
