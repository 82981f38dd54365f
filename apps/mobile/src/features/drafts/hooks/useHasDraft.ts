import { useDraft } from './useDraft.ts';

export function useHasDraft(memberId: string, key: string): boolean {
  return !!useDraft(memberId, key).data?.values;
}
