import { useState } from 'react';
import type { MessageContent } from '../store/messageOutbox.ts';
import { useChatClient } from './useChatClient.ts';

export const EMPTY_DRAFT: MessageContent = { text: '', card: null };

/** The composer's content. It is persisted on every change. */
export function useMessageDraft(
  threadId: string,
): [MessageContent, (draft: MessageContent) => void] {
  const { drafts } = useChatClient().storage;
  const storageKey = `chat/${threadId}/draft`;
  const [draft, setDraft] = useState(() => drafts.read<MessageContent>(storageKey) ?? EMPTY_DRAFT);
  const saveDraft = (next: MessageContent): void => {
    drafts.write(storageKey, next);
    setDraft(next);
  };
  return [draft, saveDraft];
}
