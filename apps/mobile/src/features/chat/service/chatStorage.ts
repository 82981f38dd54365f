import type { Folder, OwnerStorage } from '../../../services/ownerStorage.ts';

export type JsonStorage = Pick<Folder, 'read' | 'write' | 'remove'>;

export interface ChatStorage {
  /** The newest page of each thread. Absent for staff, whose devices store no member's data. */
  history?: JsonStorage;
  drafts: JsonStorage;
  outbox: JsonStorage;
}

// Module state, so that text typed by staff survives an expired session.
const staffValues = new Map<string, unknown>();

function createMemoryStorage(userId: string): JsonStorage {
  return {
    read: <T>(key: string) => staffValues.get(`${userId}/${key}`) as T | undefined,
    write: (key, value) => void staffValues.set(`${userId}/${key}`, value),
    remove: key => void staffValues.delete(`${userId}/${key}`),
  };
}

export function createChatStorage(userId: string, memberStorage?: OwnerStorage): ChatStorage {
  if (memberStorage) {
    const { cache, unsent } = memberStorage;
    return { history: cache, drafts: cache, outbox: unsent };
  }
  const memory = createMemoryStorage(userId);
  return { drafts: memory, outbox: memory };
}
