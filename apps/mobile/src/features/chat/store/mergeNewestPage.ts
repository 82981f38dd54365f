import type { ChatMessage } from '@stepwell/domain';

/**
 * Appends the server's newest `page` to the `known` messages. If the page's first message is not
 * among them, because of a gap or a restored backup, the page replaces them.
 */
export function mergeNewestPage(known: ChatMessage[], page: ChatMessage[]): ChatMessage[] {
  const overlapIndex = known.findLastIndex(({ id }) => id === page[0]?.id);
  if (overlapIndex === -1) return page;
  return [...known, ...page.slice(known.length - overlapIndex)];
}
