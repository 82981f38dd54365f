import { chatRoutes } from '@stepwell/domain';
import { type Read, useRead } from '../../../hooks/index.ts';

export function useSavedReplies(): Read<typeof chatRoutes.savedReplies> {
  return useRead(chatRoutes.savedReplies);
}
