import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../../hooks/index.ts';
import { sendDraft } from '../service/savedDrafts.ts';
import { unsavedDrafts } from '../store/unsavedDrafts.ts';

const SAVE_EVERY_MS = 1500;

/** Keeps sending the signed-in person's unsaved drafts until the server has them all. */
export function useDraftSaving(): void {
  const session = useSession();
  const { userId } = session.account;
  const waiting = useStore(unsavedDrafts.state, ({ drafts }) =>
    drafts.some(({ authorId, refusal }) => authorId === userId && !refusal),
  );
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setInterval(
      () => void unsavedDrafts.saveAll(userId, draft => sendDraft(session, draft)),
      SAVE_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [session, userId, waiting]);
}
